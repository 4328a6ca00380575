import type { ReactElement } from 'react';

import { Column, Icon, IconButton, IconTile, Row, RowFrame, Text } from '@/components/design-system';
import { describePdf } from '@/i18n/describePdf';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { Attachment } from '@/services/attachments/types';

import { PDF_TILE } from './pdfTile';

const STATUS_STYLES = {
  waiting: { icon: 'cloud-clock-outline', tint: 'amber' },
  uploading: { icon: 'cloud-upload-outline', tint: 'blue' },
  stored: { icon: 'cloud-check-outline', tint: 'green' },
  remote: { icon: 'cloud-download-outline', tint: 'neutral' },
  failed: { icon: 'cloud-alert-outline', tint: 'red' },
} as const;

interface AttachmentRowProps {
  attachment: Attachment;
  onOpen: () => void;
  onOpenMenu: () => void;
}

export function AttachmentRow({ attachment, onOpen, onOpenMenu }: AttachmentRowProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const status = attachment.status === 'stored' && !attachment.isOnDevice ? 'remote' : attachment.status;
  const { icon, tint } = STATUS_STYLES[status];
  const description = describePdf(localizer, attachment);
  const statusText = t(`scanner.status.${status}`);

  return (
    <RowFrame
      label={`${attachment.name}, ${description}, ${statusText}`}
      onPress={() => onOpen()}
      accessory={
        <IconButton
          variant="plain"
          icon="dots-horizontal"
          color="muted"
          label={t('scanner.attachments.actions', { name: attachment.name })}
          onPress={onOpenMenu}
        />
      }
    >
      <IconTile {...PDF_TILE} />
      <Column fill>
        <Text variant="bodyBold" numberOfLines={2}>
          {attachment.name}
        </Text>
        <Text variant="small" color="muted">
          {description}
        </Text>
        <Row gap="xs">
          <Icon name={icon} size={16} tint={tint} />
          <Text variant="label" tint={tint}>
            {statusText}
          </Text>
        </Row>
      </Column>
    </RowFrame>
  );
}
