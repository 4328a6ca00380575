import Constants from 'expo-constants';
import * as ExpoDevice from 'expo-device';
import { Platform } from 'react-native';

import type { Device } from './types';

export function createDeviceAdapter(): Device {
  const os = Platform.OS === 'ios' ? 'ios' : 'android';

  return {
    // iOS reports `deviceName` as a generic "iPhone" without a special entitlement, so the model says more.
    name: ExpoDevice.modelName ?? os,
    os,
    appVersion: Constants.expoConfig?.version ?? '',
  };
}
