import type { Device } from '@/platform/device/types';

export function createFakeDevice(): Device {
  return { name: 'iPhone 15', os: 'ios', appVersion: '1.0.0' };
}
