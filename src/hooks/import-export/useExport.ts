import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useUserServices } from '@/context/ServicesContext';
import type { CsvFormat } from '@/domain/export/csv';
import { useAction } from '@/hooks/useAction';
import type { ArchiveContents } from '@/services/export/exportService';

export type ExportFormat = CsvFormat | 'archive';

export interface ExportState {
  archiveContents: ArchiveContents | undefined;
  /** The export that is being written or shared. */
  runningFormat: ExportFormat | undefined;
  failedFormat: ExportFormat | undefined;
  /** From 0 to 1, for the archive. */
  progress: number;
  startExport(format: ExportFormat): void;
  cancelExport(): void;
}

export function useExport(): ExportState {
  const { userId, exporter } = useUserServices();
  const [progress, setProgress] = useState(0);
  const abortController = useRef<AbortController>(null);
  // Under the `items` key, so that a sync refreshes it.
  const contents = useQuery({
    queryKey: ['items', userId, 'archiveContents'],
    queryFn: () => exporter.getArchiveContents(),
    staleTime: 0,
    gcTime: 0,
  });
  const { run, isPending, error, input } = useAction((format: ExportFormat) => {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    if (format !== 'archive') return exporter.shareCsv(format, { signal });
    setProgress(0);
    return exporter.shareArchive({ onProgress: setProgress, signal }).finally(() => void contents.refetch());
  });

  // The share sheet must not open over another screen.
  useEffect(() => () => abortController.current?.abort(), []);

  return {
    archiveContents: contents.data,
    runningFormat: isPending ? input : undefined,
    failedFormat: error ? input : undefined,
    progress,
    startExport: run,
    cancelExport: () => abortController.current?.abort(),
  };
}
