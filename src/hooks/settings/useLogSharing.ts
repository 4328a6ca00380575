import { useAppServices } from '@/context/ServicesContext';
import { createFileExchange } from '@/services/files/fileExchange';

import { useAppVersion } from './useAppVersion';

/** Returns a function that opens the share sheet with the log as a text file. */
export function useLogSharing(): () => Promise<void> {
  const services = useAppServices();
  const appVersion = useAppVersion();
  const { device, files, logger } = services.platform;
  return () =>
    createFileExchange(services).shareFile({
      name: 'foredue-log',
      extension: 'txt',
      writeFile: async (path) => files.write(path, `Foredue ${appVersion} ${device.os}\n${await logger.readLog()}\n`),
    });
}
