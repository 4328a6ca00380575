import { createFakeAppState } from '../../../dev/fakes/appState';
import { createFakeClock } from '../../../dev/fakes/clock';
import { createTodayService } from './todayService';

function startService(time: string, timeZone: string) {
  jest.useFakeTimers({ now: Date.parse(time) });
  const platform = { clock: createFakeClock(timeZone), appState: createFakeAppState() };
  const service = createTodayService({ platform });
  service.start();
  return { ...platform, service };
}

afterEach(() => jest.useRealTimers());

test("today is the date in the phone's zone", () => {
  const { service } = startService('2027-06-16T03:00:00Z', 'America/Los_Angeles');

  expect(service.store.getState().today).toBe('2027-06-15');
});

test('the date changes at local midnight', () => {
  const { service } = startService('2027-03-10T22:30:20Z', 'Europe/Prague');

  jest.advanceTimersByTime(29 * 60_000 + 40_000);

  expect(service.store.getState().today).toBe('2027-03-11');
});

test('returning to the app picks up a new zone', () => {
  const { service, clock, appState } = startService('2027-03-10T20:00:00Z', 'Europe/Prague');
  clock.setTimeZone('Pacific/Auckland');

  appState.setStatus('active');

  expect(service.store.getState()).toEqual({ today: '2027-03-11', timeZone: 'Pacific/Auckland' });
});

test('subscribers hear nothing within one day', () => {
  const { service } = startService('2027-03-10T08:00:00Z', 'UTC');
  const listener = jest.fn();
  service.store.subscribe(listener);

  jest.advanceTimersByTime(3_600_000);

  expect(listener).not.toHaveBeenCalled();
});

test('stop leaves no timer', () => {
  const { service } = startService('2027-03-10T08:00:00Z', 'UTC');

  service.stop();

  expect(jest.getTimerCount()).toBe(0);
});
