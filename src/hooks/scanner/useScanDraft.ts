import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAppServices, useUserServices } from '@/context/ServicesContext';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { getDateOrder } from '@/i18n/getDateOrder';
import { useLocalizer } from '@/i18n/useLocalizer';
import type { CaptureOutcome, ScanDraft, ScanDraftContent } from '@/services/scans/scanDraft';

export interface ScanDraftState extends ScanDraftContent {
  draft: ScanDraft;
  /** The result of the last addition of pages; null before the first, and once it no longer applies. */
  captureOutcome: CaptureOutcome | null;
  setCaptureOutcome(outcome: CaptureOutcome | null): void;
  isCapturing: boolean;
  capturePages(): Promise<void>;
  openSystemSettings(): void;
}

/** Holds the scanned pages, and deletes their images when the caller unmounts. */
export function useScanDraft(): ScanDraftState {
  const { camera, appState, systemSettings } = useAppServices().platform;
  const { scans } = useUserServices();
  const today = useToday();
  const localizer = useLocalizer();
  const { defaultCurrency } = useSettings();
  const [draft] = useState(() => scans.createDraft({ today, defaultCurrency, dateOrder: getDateOrder(localizer) }));
  const content = useStore(draft.store);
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
    ...content,
    draft,
    captureOutcome,
    setCaptureOutcome,
    isCapturing,
    async capturePages() {
      setIsCapturing(true);
      setCaptureOutcome(await draft.capturePages());
      setIsCapturing(false);
    },
    openSystemSettings: () => void systemSettings.open(),
  };
}
