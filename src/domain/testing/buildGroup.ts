import type { Group } from '../family/group';

/** The first name is the owner's. Each name is also that member's id. */
export function buildGroup(names: [string, ...string[]], inviteCount = 0): Group {
  return {
    id: `group of ${names[0]}`,
    ownerId: names[0],
    members: names.map((name) => ({ userId: name, displayName: name })),
    invites: Array.from({ length: inviteCount }),
  };
}
