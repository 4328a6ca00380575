import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import {
  Icon,
  ListCard,
  ListRow,
  LoadErrorState,
  LoadingState,
  Row,
  Section,
  Touchable,
} from '@/components/design-system';
import type { Item } from '@/domain/item';
import { useAttachments } from '@/hooks/attachments/useAttachments';
import { useLocalizer } from '@/i18n/useLocalizer';
import { createStyles, radii, spacing } from '@/theme';

import { AttachmentTile } from './AttachmentTile';
import { THUMBNAIL_ASPECT_RATIO } from './PdfThumbnail';
import { useAttachmentMenu } from './useAttachmentMenu';

const MIN_TILE_WIDTH = 96;

/** Fills the content width with as many columns as the captions allow at the user's text size. */
function useTileWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = width - 2 * spacing.xl + spacing.md;
  const columnCount = Math.max(2, Math.floor(rowWidth / (MIN_TILE_WIDTH * fontScale + spacing.md)));
  return Math.floor(rowWidth / columnCount - spacing.md);
}

export function AttachmentsSection({ item }: { item: Item }): ReactElement {
  const { t } = useLocalizer();
  const styles = useStyles();
  const navigation = useNavigation();
  const { data: attachments, isPending, refetch } = useAttachments(item.id);
  const { openMenu } = useAttachmentMenu();
  const tileWidth = useTileWidth();
  const openScanner = (): void => navigation.navigate('Scanner', { itemId: item.id });

  function renderContent(): ReactElement {
    if (isPending) return <LoadingState rowCount={1} />;
    if (!attachments) return <LoadErrorState onRetry={refetch} />;
    if (attachments.length === 0) {
      return (
        <ListCard>
          <ListRow
            icon="paperclip"
            tint="coral"
            title={t('scanner.attachments.emptyTitle')}
            subtitle={t('scanner.attachments.emptyMessage')}
            onPress={openScanner}
          />
        </ListCard>
      );
    }
    return (
      <Row wrap gap="md" align="flex-start">
        {attachments.map((attachment) => (
          <AttachmentTile
            key={attachment.key}
            attachment={attachment}
            width={tileWidth}
            onOpen={() => navigation.navigate('PdfViewer', { itemId: item.id, attachmentKey: attachment.key })}
            onOpenMenu={() => openMenu(attachment)}
          />
        ))}
        <Touchable
          label={t('scanner.attachments.add')}
          onPress={openScanner}
          style={[styles.addTile, { width: tileWidth, height: tileWidth / THUMBNAIL_ASPECT_RATIO }]}
        >
          <Icon name="plus" size={28} color="primary" />
        </Touchable>
      </Row>
    );
  }

  return <Section title={t('scanner.attachments.sectionTitle')}>{renderContent()}</Section>;
}

const useStyles = createStyles(({ colors }) => ({
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
}));
