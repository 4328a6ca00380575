import { createIdsAdapter } from '@/platform/ids/adapter';
import { createKeyValueStoreAdapter } from '@/platform/keyValueStore/adapter';
import { createLoggerAdapter } from '@/platform/logger/adapter';
import { createSqliteAdapter } from '@/platform/sqlite/adapter';
import type { Platform } from '@/platform/types';

import { createFakeAppearance } from '../fakes/appearance';
import { createFakeAppState } from '../fakes/appState';
import { createFakeBackgroundTask } from '../fakes/backgroundTask';
import { createFakeClipboard } from '../fakes/clipboard';
import { createFakeClock } from '../fakes/clock';
import { createFakeDevice } from '../fakes/device';
import { createFakeDeviceLock } from '../fakes/deviceLock';
import { createFakeHaptics } from '../fakes/haptics';
import { createFakeIncomingShare } from '../fakes/incomingShare';
import { createFakeLinks } from '../fakes/links';
import { createFakeNotifications } from '../fakes/notifications';
import { createFakePrinter } from '../fakes/printer';
import { createFakePush } from '../fakes/push';
import { createFakeQuickActions } from '../fakes/quickActions';
import { createFakeSystemSettings } from '../fakes/systemSettings';
import { createFakeTextRecognizer } from '../fakes/textRecognizer';
import { createPreviewCamera } from './camera';
import { createPreviewDatePicker } from './datePicker';
import { createPreviewFilePicker } from './filePicker';
import { createPreviewFiles } from './files';
import { createPreviewImages } from './images';
import { createPreviewLocale } from './locale';
import { createPreviewNetwork } from './network';
import { createPreviewPdfView } from './pdfView';
import { createPreviewPhotoLibrary } from './photoLibrary';
import { createPreviewSecureStore } from './secureStore';
import { createPreviewShare } from './share';

export type PreviewPlatform = ReturnType<typeof createPreviewPlatform>;

/** Creates the browser's platform: the phone's adapter where its library runs in a browser, otherwise a fake. */
export function createPreviewPlatform(apiUrl: string) {
  const network = createPreviewNetwork();
  const files = createPreviewFiles({ network });
  const clock = createFakeClock(Intl.DateTimeFormat().resolvedOptions().timeZone);
  const keyValueStore = createKeyValueStoreAdapter();
  return {
    apiUrl,
    appearance: createFakeAppearance(),
    appState: createFakeAppState(),
    backgroundTask: createFakeBackgroundTask(),
    camera: createPreviewCamera({ files }),
    clipboard: createFakeClipboard(),
    clock,
    datePicker: createPreviewDatePicker(),
    device: createFakeDevice(),
    deviceLock: createFakeDeviceLock(),
    filePicker: createPreviewFilePicker({ files }),
    files,
    haptics: createFakeHaptics(),
    ids: createIdsAdapter(),
    images: createPreviewImages({ files }),
    incomingShare: createFakeIncomingShare({ files }),
    keyValueStore,
    links: createFakeLinks(),
    locale: createPreviewLocale(),
    logger: createLoggerAdapter({ clock, keyValueStore }),
    network,
    notifications: createFakeNotifications(clock),
    pdfView: createPreviewPdfView(),
    photoLibrary: createPreviewPhotoLibrary({ files }),
    printer: createFakePrinter({ files }),
    push: createFakePush(),
    quickActions: createFakeQuickActions(),
    secureStore: createPreviewSecureStore(),
    share: createPreviewShare({ files }),
    sqlite: createSqliteAdapter(),
    systemSettings: createFakeSystemSettings(),
    textRecognizer: createFakeTextRecognizer({ files }),
  } satisfies Platform;
}
