import { waitUntil } from '../../../dev/server/waitUntil';
import { createReminderDevice, type ReminderDevice } from '../reminders/testing/reminderDevice';

let phone: ReminderDevice;

async function listPresentedIds(): Promise<string[]> {
  return (await phone.notifications.listPresented()).map(({ id }) => id);
}

beforeEach(async () => {
  phone = await createReminderDevice();
});

afterEach(() => phone.device.close());

test.each([
  ['one item', 0],
  ['several items', 2],
])('removes a delivered notification about %s once one is gone, and keeps the others', async (_title, otherCount) => {
  const item = await phone.addItem();
  for (let index = 0; index < otherCount; index += 1) await phone.addItem();
  await phone.addItem({ nextDate: '2027-01-21' });
  await phone.openAt('2027-01-14T12:00Z');

  await phone.editItem(item.id, { deleted: true });

  await waitUntil('one dismissal', async () => phone.notifications.listDismissedIds().length > 0);
  expect(await listPresentedIds()).toEqual([`reminder-${Date.parse('2027-01-14T09:00Z')}`]);
});
