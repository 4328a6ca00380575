import { createAppearanceAdapter } from './appearance/adapter';
import { createAppStateAdapter } from './appState/adapter';
import { createBackgroundTaskAdapter } from './backgroundTask/adapter';
import { createCameraAdapter } from './camera/adapter';
import { createClipboardAdapter } from './clipboard/adapter';
import { createClockAdapter } from './clock/adapter';
import { createDatePickerAdapter } from './datePicker/adapter';
import { createDeviceAdapter } from './device/adapter';
import { createDeviceLockAdapter } from './deviceLock/adapter';
import { createFilePickerAdapter } from './filePicker/adapter';
import { createFilesAdapter } from './files/adapter';
import { createHapticsAdapter } from './haptics/adapter';
import { createIdsAdapter } from './ids/adapter';
import { createImagesAdapter } from './images/adapter';
import { createIncomingShareAdapter } from './incomingShare/adapter';
import { createKeyValueStoreAdapter } from './keyValueStore/adapter';
import { createLinksAdapter } from './links/adapter';
import { createLocaleAdapter } from './locale/adapter';
import { createLoggerAdapter } from './logger/adapter';
import { createNetworkAdapter } from './network/adapter';
import { createNotificationsAdapter } from './notifications/adapter';
import { createPdfViewAdapter } from './pdfView/adapter';
import { createPhotoLibraryAdapter } from './photoLibrary/adapter';
import { createPrinterAdapter } from './printer/adapter';
import { createPushAdapter } from './push/adapter';
import { createQuickActionsAdapter } from './quickActions/adapter';
import { createSecureStoreAdapter } from './secureStore/adapter';
import { createShareAdapter } from './share/adapter';
import { createSqliteAdapter } from './sqlite/adapter';
import { createSystemSettingsAdapter } from './systemSettings/adapter';
import { createTextRecognizerAdapter } from './textRecognizer/adapter';
import type { Platform } from './types';

export function createNativePlatform(apiUrl: string): Platform {
  const notifications = createNotificationsAdapter();
  const clock = createClockAdapter();
  const keyValueStore = createKeyValueStoreAdapter();
  return {
    apiUrl,
    appearance: createAppearanceAdapter(),
    appState: createAppStateAdapter(),
    backgroundTask: createBackgroundTaskAdapter(),
    camera: createCameraAdapter(),
    clipboard: createClipboardAdapter(),
    clock,
    datePicker: createDatePickerAdapter(),
    device: createDeviceAdapter(),
    deviceLock: createDeviceLockAdapter(),
    filePicker: createFilePickerAdapter(),
    files: createFilesAdapter(),
    haptics: createHapticsAdapter(),
    ids: createIdsAdapter(),
    images: createImagesAdapter(),
    incomingShare: createIncomingShareAdapter(),
    keyValueStore,
    links: createLinksAdapter(),
    locale: createLocaleAdapter(),
    logger: createLoggerAdapter({ clock, keyValueStore }),
    network: createNetworkAdapter(),
    notifications,
    pdfView: createPdfViewAdapter(),
    photoLibrary: createPhotoLibraryAdapter(),
    printer: createPrinterAdapter(),
    push: createPushAdapter(notifications),
    quickActions: createQuickActionsAdapter(),
    secureStore: createSecureStoreAdapter(),
    share: createShareAdapter(),
    sqlite: createSqliteAdapter(),
    systemSettings: createSystemSettingsAdapter(),
    textRecognizer: createTextRecognizerAdapter(),
  };
}
