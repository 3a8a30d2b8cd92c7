/** Resolves to the account's notifications, newest first, optionally of one `kind`. */
export const listNotifications = async (account, kind) => {
  const { items } = await account.api.get('/notifications?limit=200');
  return items.filter(notification => !kind || notification.kind === kind);
};
