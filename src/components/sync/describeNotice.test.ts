import { buildNotice, type SyncNotice } from '@/domain/sync/types';
import { createLocalizer } from '@/i18n/localizer';

import { describeNotice } from './describeNotice';

const localizer = createLocalizer({ language: 'en', locale: 'en-GB', firstWeekday: 1 });

test.each<[Partial<SyncNotice> & Pick<SyncNotice, 'kind'>, string, string]>([
  [
    { kind: 'itemRejected', itemName: 'Gym', code: 'item_limit_reached' },
    '“Gym” is only on this phone',
    "You've reached the limit of 10,000 items. Delete one, then try again.",
  ],
  [
    { kind: 'changeRejected', itemName: 'Gym', code: 'share_outdated' },
    '“Gym” stayed private',
    'Its sharing or your family changed in the meantime. Share it again if you still want to.',
  ],
  [
    { kind: 'changeRejected', itemName: 'Gym', code: 'code_of_a_newer_server' },
    "Your change to “Gym” wasn't saved",
    "The server didn't accept one of its details. Check them and save again.",
  ],
  [
    { kind: 'changeDropped', itemName: null, code: 'item_not_found' },
    "One of your changes wasn't saved",
    'The item was removed or is no longer shared with you.',
  ],
  [
    { kind: 'changeDropped', itemName: 'Gym', lostValues: { notes: 'Locker 12' } },
    "Your change to “Gym” wasn't saved",
    'The item was removed or is no longer shared with you.\nNotes: Locker 12',
  ],
  [
    { kind: 'itemCorrupt', code: 'unrecoverable' },
    'An item was damaged on this phone',
    "It couldn't be read, and there is no other copy. Please add it again.",
  ],
])('describes %j', (notice, title, message) => {
  expect(describeNotice(buildNotice({ id: 'item-1', ...notice }), localizer, { currency: null, group: null })).toEqual({
    title,
    message,
  });
});
