import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column, Icon, IconButton, Row, Text, Touchable } from '@/components/design-system';
import { describePdf } from '@/i18n/describePdf';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { Attachment } from '@/services/attachments/types';
import { createStyles, radii, spacing } from '@/theme';

import { AttachmentThumbnail } from './PdfThumbnail';

/** A stored PDF shows no status. */
const STATUS_STYLES = {
  waiting: { icon: 'cloud-clock-outline', tint: 'amber' },
  uploading: { icon: 'cloud-upload-outline', tint: 'blue' },
  failed: { icon: 'cloud-alert-outline', tint: 'red' },
  stored: null,
  remote: null,
} as const;

interface AttachmentTileProps {
  attachment: Attachment;
  width: number;
  onOpen: () => void;
  onOpenMenu: () => void;
}

export function AttachmentTile({ attachment, width, onOpen, onOpenMenu }: AttachmentTileProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const styles = useStyles();
  const status = attachment.status === 'stored' && !attachment.isOnDevice ? 'remote' : attachment.status;
  const statusStyle = STATUS_STYLES[status];
  const description = describePdf(localizer, attachment);
  const statusText = t(`scanner.status.${status}`);

  return (
    <View style={{ width }}>
      <Touchable label={`${attachment.name}, ${description}, ${statusText}`} onPress={() => onOpen()}>
        <Column gap="xs">
          <AttachmentThumbnail attachment={attachment} width={width} />
          <Column>
            <Text variant="label" numberOfLines={2}>
              {attachment.name}
            </Text>
            <Text variant="label" color="muted">
              {description}
            </Text>
          </Column>
          {statusStyle && (
            <Row gap="xs" align="flex-start">
              <Icon name={statusStyle.icon} size={16} tint={statusStyle.tint} />
              <Text variant="label" tint={statusStyle.tint} style={styles.status}>
                {statusText}
              </Text>
            </Row>
          )}
        </Column>
      </Touchable>
      <View style={styles.menu}>
        <View style={styles.menuBackground} />
        <IconButton
          variant="plain"
          icon="dots-horizontal"
          label={t('scanner.attachments.actions', { name: attachment.name })}
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  status: { flex: 1 },
  menu: { position: 'absolute', top: 0, right: 0 },
  menuBackground: {
    position: 'absolute',
    inset: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.inset,
  },
}));
