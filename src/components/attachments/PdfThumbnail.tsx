import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/design-system';
import { A4_PAGE_SIZE } from '@/domain/scanning/printHtml';
import type { StagedPdf } from '@/domain/scanning/types';
import { useAttachmentUri } from '@/hooks/attachments/useAttachmentUri';
import { useFileUri, usePdfView } from '@/hooks/attachments/usePdfView';
import type { Attachment } from '@/services/attachments/types';
import { createStyles, radii, spacing } from '@/theme';

export const THUMBNAIL_ASPECT_RATIO = A4_PAGE_SIZE.width / A4_PAGE_SIZE.height;
const ROW_THUMBNAIL_WIDTH = 40;

interface PdfThumbnailProps {
  /** Undefined while the PDF is not on this phone. */
  uri: string | undefined;
  width: number;
}

/** The first page of a PDF, or an icon where it cannot be drawn. */
function PdfThumbnail({ uri, width }: PdfThumbnailProps): ReactElement {
  const styles = useStyles();
  const pdfView = usePdfView();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const handleError = useCallback(() => setIsUnreadable(true), []);
  const size = { width, height: width / THUMBNAIL_ASPECT_RATIO };
  return (
    <View aria-hidden style={[styles.frame, size, width <= ROW_THUMBNAIL_WIDTH && styles.smallFrame]}>
      {uri && !isUnreadable ? (
        <pdfView.Thumbnail uri={uri} onError={handleError} />
      ) : (
        <View style={styles.placeholder}>
          <Icon name={isUnreadable ? 'file-lock-outline' : 'cloud-download-outline'} color="muted" />
        </View>
      )}
    </View>
  );
}

/** Starts no download. */
export function AttachmentThumbnail(props: { attachment: Attachment; width?: number }): ReactElement {
  const { attachment, width = ROW_THUMBNAIL_WIDTH } = props;
  return <PdfThumbnail uri={useAttachmentUri(attachment, attachment.isOnDevice).data} width={width} />;
}

export function StagedPdfThumbnail({ pdf }: { pdf: StagedPdf }): ReactElement {
  return <PdfThumbnail key={pdf.path} uri={useFileUri(pdf.path)} width={ROW_THUMBNAIL_WIDTH} />;
}

const useStyles = createStyles(({ colors }) => ({
  // The native view would take the taps and the scrolling.
  frame: {
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.inset,
  },
  smallFrame: { borderRadius: spacing.xs },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
