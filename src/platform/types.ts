import type { Appearance } from './appearance/types';
import type { AppState } from './appState/types';
import type { BackgroundTask } from './backgroundTask/types';
import type { Camera } from './camera/types';
import type { Clock } from './clock/types';
import type { DatePicker } from './datePicker/types';
import type { Device } from './device/types';
import type { DeviceLock } from './deviceLock/types';
import type { FilePicker } from './filePicker/types';
import type { Files } from './files/types';
import type { Haptics } from './haptics/types';
import type { Ids } from './ids/types';
import type { Images } from './images/types';
import type { KeyValueStore } from './keyValueStore/types';
import type { Locale } from './locale/types';
import type { Network } from './network/types';
import type { Notifications } from './notifications/types';
import type { PdfView } from './pdfView/types';
import type { Printer } from './printer/types';
import type { PushGateway } from './push/types';
import type { QuickActions } from './quickActions/types';
import type { SecureStore } from './secureStore/types';
import type { Share } from './share/types';
import type { Sqlite } from './sqlite/types';
import type { SystemSettings } from './systemSettings/types';
import type { TextRecognizer } from './textRecognizer/types';

/** Everything that the app needs from the device. An entry point creates it and hands it to the app. */
export interface Platform {
  /** The API's base address, without a trailing slash. */
  apiUrl: string;
  appearance: Appearance;
  appState: AppState;
  backgroundTask: BackgroundTask;
  camera: Camera;
  clock: Clock;
  datePicker: DatePicker;
  device: Device;
  deviceLock: DeviceLock;
  filePicker: FilePicker;
  files: Files;
  haptics: Haptics;
  ids: Ids;
  images: Images;
  keyValueStore: KeyValueStore;
  locale: Locale;
  network: Network;
  notifications: Notifications;
  pdfView: PdfView;
  printer: Printer;
  push: PushGateway;
  quickActions: QuickActions;
  secureStore: SecureStore;
  share: Share;
  sqlite: Sqlite;
  systemSettings: SystemSettings;
  textRecognizer: TextRecognizer;
}
