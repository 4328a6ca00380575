import { createLoggerAdapter } from '@/platform/logger/adapter';
import type { Platform } from '@/platform/types';

import { createFakeAppearance } from './appearance';
import { createFakeAppState } from './appState';
import { createFakeBackgroundTask } from './backgroundTask';
import { createFakeCamera } from './camera';
import { createFakeClipboard } from './clipboard';
import { createFakeClock } from './clock';
import { createFakeDatePicker } from './datePicker';
import { createFakeDevice } from './device';
import { createFakeDeviceLock } from './deviceLock';
import { createFakeFilePicker } from './filePicker';
import { createFakeFiles } from './files';
import { createFakeHaptics } from './haptics';
import { createFakeIds } from './ids';
import { createFakeImages } from './images';
import { createFakeIncomingShare } from './incomingShare';
import { createFakeKeyValueStore } from './keyValueStore';
import { createFakeLinks } from './links';
import { createFakeLocale } from './locale';
import { createFakeNetwork } from './network';
import { createFakeNotifications } from './notifications';
import { createFakePdfView } from './pdfView';
import { createFakePhotoLibrary } from './photoLibrary';
import { createFakePrinter } from './printer';
import { createFakePush } from './push';
import { createFakeQuickActions } from './quickActions';
import { createFakeSecureStore } from './secureStore';
import { createFakeShare } from './share';
import { createFakeSqlite } from './sqlite';
import { createFakeSystemSettings } from './systemSettings';
import { createFakeTextRecognizer } from './textRecognizer';

/** A `Platform` whose capabilities also expose their fakes' controls. */
export type FakePlatform = ReturnType<typeof createFakePlatform>;

/** Creates one simulated device for Jest and the benchmarks. */
export function createFakePlatform(apiUrl = 'http://api.foredue.test') {
  const network = createFakeNetwork();
  const files = createFakeFiles({ network });
  const clock = createFakeClock();
  const keyValueStore = createFakeKeyValueStore();
  return {
    apiUrl,
    appearance: createFakeAppearance(),
    appState: createFakeAppState(),
    backgroundTask: createFakeBackgroundTask(),
    camera: createFakeCamera({ files }),
    clipboard: createFakeClipboard(),
    clock,
    datePicker: createFakeDatePicker(),
    device: createFakeDevice(),
    deviceLock: createFakeDeviceLock(),
    filePicker: createFakeFilePicker({ files }),
    files,
    haptics: createFakeHaptics(),
    ids: createFakeIds(),
    images: createFakeImages({ files }),
    incomingShare: createFakeIncomingShare({ files }),
    keyValueStore,
    links: createFakeLinks(),
    locale: createFakeLocale(),
    logger: createLoggerAdapter({ clock, keyValueStore }),
    network,
    notifications: createFakeNotifications(clock),
    pdfView: createFakePdfView(),
    photoLibrary: createFakePhotoLibrary({ files }),
    printer: createFakePrinter({ files }),
    push: createFakePush(),
    quickActions: createFakeQuickActions(),
    secureStore: createFakeSecureStore(),
    share: createFakeShare({ files }),
    sqlite: createFakeSqlite(),
    systemSettings: createFakeSystemSettings(),
    textRecognizer: createFakeTextRecognizer({ files }),
  } satisfies Platform;
}
