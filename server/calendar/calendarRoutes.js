import { handleRead, handleWrite } from '../http/handlers.js';
import {
  createCalendarFeed,
  getCalendarFeedStatus,
  revokeCalendarFeeds,
} from './calendarFeeds.js';

export default async api => {
  api.get('/calendar-feed', handleRead(getCalendarFeedStatus));
  api.post(
    '/calendar-feed',
    handleWrite(createCalendarFeed, { statusCode: 201, isReplayable: false }),
  );
  api.delete(
    '/calendar-feed',
    handleWrite(context => revokeCalendarFeeds(context, [context.user.id])),
  );
};
