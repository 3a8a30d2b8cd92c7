export const getNotificationBanner = page =>
  page.getByRole('status', { name: 'New notification' });
