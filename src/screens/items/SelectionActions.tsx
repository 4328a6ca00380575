import type { ReactElement } from 'react';

import { ActionTiles, Button, IconButton, Row, type TileAction, useSnackbar } from '@/components/design-system';
import { useFamily } from '@/hooks/family/useFamily';
import { useAction } from '@/hooks/useAction';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { IconName } from '@/theme';

import type { Selection } from './useSelection';
import { type SelectionCommand, useSelectionCommands } from './useSelectionCommands';

export function SelectionButtons({ selection }: { selection: Selection }): ReactElement {
  const { t } = useLocalizer();
  return (
    <Row gap="xs" style={{ flexShrink: 1 }}>
      <Button
        compact
        variant="text"
        label={t(selection.isAllSelected ? 'household.selection.selectNone' : 'household.selection.selectAll')}
        onPress={selection.toggleAll}
        style={{ flexShrink: 1 }}
      />
      <IconButton icon="close" label={t('common.done')} onPress={selection.stopSelecting} />
    </Row>
  );
}

export function SelectionActions({ selection }: { selection: Selection }): ReactElement {
  const { t } = useLocalizer();
  const { group } = useFamily();
  const showSnackbar = useSnackbar();
  const commands = useSelectionCommands(selection.stopSelecting);
  const { run: runCommand } = useAction(async (command: SelectionCommand) => {
    if (selection.selectedItems.length === 0) return showSnackbar({ message: t('household.selection.hint') });
    await command(selection.selectedItems);
  }, showSnackbar);

  const buildAction = (icon: IconName, label: string, command: SelectionCommand): TileAction => ({
    icon,
    label,
    onPress: () => runCommand(command),
  });
  return (
    <ActionTiles
      actions={[
        ...(group ? [buildAction('account-multiple-outline', t('common.share'), commands.shareItems)] : []),
        buildAction('pencil-outline', t('household.selection.change'), commands.changeField),
        buildAction('trash-can-outline', t('common.delete'), commands.deleteItems),
      ]}
    />
  );
}
