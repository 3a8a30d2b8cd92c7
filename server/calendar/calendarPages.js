import { handleRead } from '../http/handlers.js';
import { renderCalendar } from './calendarDocument.js';
import { authenticateCalendarToken } from './calendarFeeds.js';

const sendCalendar = async (context, { params }, reply) => {
  const calendar = await renderCalendar(
    await authenticateCalendarToken(context, params.token),
  );
  return reply
    .type('text/calendar; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(calendar);
};

export default async site => {
  site.get('/calendar/:token/schedule.ics', handleRead(sendCalendar));
};
