/** The user id of the profile that has no account. It is a UUID, so that it is valid wherever an item names a user. */
export const LOCAL_USER_ID = '00000000-0000-0000-0000-000000000000';
