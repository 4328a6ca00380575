import { useAppServices } from '@/context/ServicesContext';
import type { FilePath } from '@/platform/files/types';
import type { PdfView } from '@/platform/pdfView/types';

export function usePdfView(): PdfView {
  return useAppServices().platform.pdfView;
}

export function useFileUri(path: FilePath): string {
  return useAppServices().platform.files.getUri(path);
}
