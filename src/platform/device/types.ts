export interface Device {
  /** The name that identifies this phone in the list of signed-in devices, such as "iPhone 15". */
  name: string;
  os: 'ios' | 'android';
  appVersion: string;
}
