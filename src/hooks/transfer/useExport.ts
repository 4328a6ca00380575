import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useUserServices } from '@/context/ServicesContext';
import type { ArchiveContents } from '@/services/export/exportService';

export type ExportFormat = 'csv' | 'archive';

export interface ExportState {
  archiveContents: ArchiveContents | undefined;
  /** The export that is being written or shared. */
  runningFormat: ExportFormat | null;
  /** From 0 to 1, for the archive. */
  progress: number;
  failure: { format: ExportFormat; error: Error } | null;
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
  const { mutate, isPending, error, variables } = useMutation({
    mutationFn(format: ExportFormat) {
      if (format === 'csv') return exporter.shareCsv();
      setProgress(0);
      abortController.current = new AbortController();
      return exporter.shareArchive({ onProgress: setProgress, signal: abortController.current.signal });
    },
    onSettled: () => void contents.refetch(),
  });

  // The share sheet must not open over another screen.
  useEffect(() => () => abortController.current?.abort(), []);

  return {
    archiveContents: contents.data,
    runningFormat: isPending ? variables : null,
    progress,
    failure: error ? { format: variables, error } : null,
    startExport: (format) => mutate(format),
    cancelExport: () => abortController.current?.abort(),
  };
}
