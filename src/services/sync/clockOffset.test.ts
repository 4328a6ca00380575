import { listItemNames, synchronizeInOrder } from '../../../dev/testing/createSyncDevice';
import { createSyncFixture, setTime, type SyncFixture } from '../../../dev/testing/createSyncFixture';

const HOUR_MS = 3_600_000;

/** The first phone syncs at 12:00 with a clock that is `errorHours` ahead. */
async function createWrongClockFixture(errorHours: number): Promise<SyncFixture> {
  const fixture = await createSyncFixture();
  fixture.phone.platform.clock.advanceTime(errorHours * HOUR_MS);
  await synchronizeInOrder(fixture.phone);
  return fixture;
}

async function renameAt(fixture: SyncFixture, side: 'phone' | 'otherPhone', time: string, errorHours = 0) {
  setTime(fixture, `2027-01-10T${time}:00Z`);
  fixture.phone.platform.clock.advanceTime(errorHours * HOUR_MS);
  await fixture[side].items.updateItem(fixture.item.id, { name: `${side} ${time}` });
}

async function getWinningName(fixture: SyncFixture, time: string): Promise<string | undefined> {
  setTime(fixture, `2027-01-10T${time}:00Z`);
  await synchronizeInOrder(fixture.otherPhone, fixture.phone);
  return (await listItemNames(fixture.phone))[0];
}

test.each([1, 48])('an edit made after a clock %i hours fast was corrected beats an older one', async (errorHours) => {
  const fixture = await createWrongClockFixture(errorHours);
  await renameAt(fixture, 'otherPhone', '14:00');
  await renameAt(fixture, 'phone', '14:10');

  expect(await getWinningName(fixture, '18:00')).toBe('phone 14:10');
});

test('an edit made before a fast clock was corrected loses to a newer one', async () => {
  const fixture = await createWrongClockFixture(48);
  await renameAt(fixture, 'phone', '14:00', 48);
  await renameAt(fixture, 'otherPhone', '14:10');

  expect(await getWinningName(fixture, '18:00')).toBe('otherPhone 14:10');
});

test('an edit made after a slow clock was corrected loses to a newer one', async () => {
  const fixture = await createWrongClockFixture(-48);
  await renameAt(fixture, 'phone', '14:00');
  await renameAt(fixture, 'otherPhone', '14:10');

  expect(await getWinningName(fixture, '18:00')).toBe('otherPhone 14:10');
});

test("a phone's own edits keep their order across the correction", async () => {
  const fixture = await createWrongClockFixture(1);
  await renameAt(fixture, 'phone', '14:00', 1);
  await renameAt(fixture, 'phone', '14:10');

  expect(await getWinningName(fixture, '18:00')).toBe('phone 14:10');
});
