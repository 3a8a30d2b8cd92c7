// Appointment reads beyond the working set, and the calendar feed.
import { fetchPage } from './recordService';

const MAX_PAGE_SIZE = 200;

/** Resolves to every appointment that matches `filters`, across all pages. */
export const fetchAppointments = async (api, filters) => {
  const appointments = [];
  let cursor = null;
  do {
    const page = await fetchPage(api, '/appointments', {
      ...filters,
      limit: MAX_PAGE_SIZE,
      cursor,
    });
    appointments.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return appointments;
};

export const fetchCalendarFeedStatus = api => api.get('/calendar-feed');

export const createCalendarFeed = api => api.post('/calendar-feed');

export const revokeCalendarFeed = api => api.delete('/calendar-feed');
