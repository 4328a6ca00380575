import { createFakePlatform, type FakePlatform } from '../../../dev/fakes/createFakePlatform';
import { createSettingsService } from '../settings/settingsService';
import { createJsonStore } from '../storage/jsonStore';
import { type AppLockService, createAppLockService } from './appLockService';

let platform: FakePlatform;
let appLock: AppLockService;

async function launchApp(): Promise<AppLockService> {
  const jsonStore = createJsonStore(platform);
  const service = createAppLockService({
    platform,
    jsonStore,
    settings: createSettingsService({ platform, jsonStore }),
  });
  await service.selectUser('user-1');
  return service;
}

function leaveApp(durationMs = 0): void {
  platform.appState.setStatus('background');
  platform.clock.advanceTime(durationMs);
  platform.appState.setStatus('active');
}

const isLocked = (): boolean => appLock.store.getState().isLocked;

beforeEach(async () => {
  platform = createFakePlatform();
  platform.clock.setTime('2027-01-10T12:00:00Z');
  appLock = await launchApp();
});

describe('while off', () => {
  test('does not lock in the background', () => {
    leaveApp();

    expect(isLocked()).toBe(false);
  });

  test('cannot be turned on without a passcode', async () => {
    platform.deviceLock.hasPasscode = false;

    expect(await appLock.setEnabled(true)).toBe('unavailable');
  });

  test('stays off when the prompt is cancelled', async () => {
    platform.deviceLock.isAuthenticationSuccessful = false;

    await appLock.setEnabled(true);

    expect(appLock.store.getState().isEnabled).toBe(false);
  });
});

describe('while on', () => {
  beforeEach(() => appLock.setEnabled(true));

  test('is locked at launch', async () => {
    expect((await launchApp()).store.getState()).toEqual({ isEnabled: true, isLocked: true, isPromptDue: true });
  });

  test('locks in the background', () => {
    platform.appState.setStatus('background');

    expect(isLocked()).toBe(true);
  });

  test('does not lock while a system prompt makes the app inactive', () => {
    platform.appState.setStatus('inactive');

    expect(isLocked()).toBe(false);
  });

  test('unlocks when the prompt is passed', async () => {
    leaveApp();

    await appLock.requestUnlock();

    expect(isLocked()).toBe(false);
  });

  test("does not prompt again after Android's passcode screen is cancelled", async () => {
    leaveApp();
    platform.deviceLock.isAuthenticationSuccessful = false;
    platform.deviceLock.onPrompt = leaveApp;

    await appLock.requestUnlock();

    expect(appLock.store.getState()).toMatchObject({ isLocked: true, isPromptDue: false });
  });

  test('stays on when the prompt to turn it off is cancelled', async () => {
    platform.deviceLock.isAuthenticationSuccessful = false;

    await appLock.setEnabled(false);

    expect(appLock.store.getState().isEnabled).toBe(true);
  });

  test("turns itself off when the phone's passcode has been removed", async () => {
    leaveApp();
    platform.deviceLock.hasPasscode = false;

    await appLock.requestUnlock();

    expect(appLock.store.getState()).toMatchObject({ isEnabled: false, isLocked: false });
  });

  test('does not lock for the scanner', async () => {
    await appLock.runWithoutLocking(async () => leaveApp(60_000));

    expect(isLocked()).toBe(false);
  });

  test('does not lock for a share sheet that opens just after its call resolves', async () => {
    await appLock.runWithoutLocking(async () => undefined);

    leaveApp();

    expect(isLocked()).toBe(false);
  });

  test('locks when the scanner was open for more than five minutes', async () => {
    await appLock.runWithoutLocking(async () => leaveApp(301_000));

    expect(isLocked()).toBe(true);
  });

  test('locks when the clock was set back while the scanner was open', async () => {
    await appLock.runWithoutLocking(async () => leaveApp(-3_600_000));

    expect(isLocked()).toBe(true);
  });

  test('locks when the clock was set back after a share', async () => {
    await appLock.runWithoutLocking(async () => undefined);
    platform.clock.advanceTime(-3_600_000);

    leaveApp();

    expect(isLocked()).toBe(true);
  });

  test('locks again after an exempt action has failed', async () => {
    await appLock.runWithoutLocking(() => Promise.reject(new Error('no camera'))).catch(() => undefined);
    platform.clock.advanceTime(2_000);

    leaveApp();

    expect(isLocked()).toBe(true);
  });
});
