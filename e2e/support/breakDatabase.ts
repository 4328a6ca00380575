import type { Phone } from './phone';

/** Restarts the app on a phone whose database file does not open. */
export async function breakDatabase(phone: Phone): Promise<void> {
  await phone.context.addInitScript(() => {
    window.configureForeduePlatform = (platform) => {
      platform.sqlite.openDatabase = () => Promise.reject(new Error('unable to open database file'));
    };
  });
  await phone.restart();
}
