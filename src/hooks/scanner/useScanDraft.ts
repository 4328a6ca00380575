import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAppServices, useUserServices } from '@/context/ServicesContext';
import type { CaptureOutcome, ScanDraft, ScanPage } from '@/services/scans/scanDraft';

export interface ScanDraftState {
  draft: ScanDraft;
  pages: ScanPage[];
  /** The result of the last pass; null before the first, and once it no longer applies. */
  captureOutcome: CaptureOutcome | null;
  isCapturing: boolean;
  capturePages(): Promise<void>;
  clearCaptureOutcome(): void;
  openSystemSettings(): void;
}

/** Holds the scanned pages, and deletes their images when the caller unmounts. */
export function useScanDraft(): ScanDraftState {
  const { camera, appState, systemSettings } = useAppServices().platform;
  const { scans } = useUserServices();
  const [draft] = useState(scans.createDraft);
  const pages = useStore(draft.store, (state) => state.pages);
  const [captureOutcome, setCaptureOutcome] = useState<CaptureOutcome | null>(null);
  const [isCapturing, setIsCapturing] = useState(false);

  useEffect(() => () => void draft.discard(), [draft]);

  useEffect(() => {
    if (captureOutcome !== 'permissionDenied') return;
    // The user may be returning from the system settings.
    return appState.addListener(async () => {
      if (await camera.hasPermission()) setCaptureOutcome(null);
    });
  }, [appState, camera, captureOutcome]);

  // The camera has closed when the app is active again, even if Android never says so.
  useEffect(() => appState.addListener((status) => status === 'active' && setIsCapturing(false)), [appState]);

  return {
    draft,
    pages,
    captureOutcome,
    isCapturing,
    async capturePages() {
      setIsCapturing(true);
      setCaptureOutcome(await draft.capturePages());
      setIsCapturing(false);
    },
    clearCaptureOutcome: () => setCaptureOutcome(null),
    openSystemSettings: () => void systemSettings.open(),
  };
}
