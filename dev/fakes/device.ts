import type { Device } from '@/platform/device/types';

import { version } from '../../package.json';

export function createFakeDevice(): Device {
  return { name: 'iPhone 15', os: 'ios', appVersion: version };
}
