import { handleRead } from '../http/handlers.js';
import { readChangeFeed } from './changeFeed.js';

export default async api => {
  api.get(
    '/changes',
    handleRead((context, { query }) => readChangeFeed(context, query.cursor)),
  );
};
