// A feed reset drops the records outside the working set. Dropping one that a screen is showing
// would unmount its form, with whatever was typed there.
import { fetchRecord } from '../recordService';

/** Resolves to the reset `response` plus a fresh copy of each dropped record that useRecord is observing. */
export const addOpenRecords = async (
  { api, queryClient, workingSet },
  response,
) => {
  const { records } = workingSet.getState();
  const changed = { ...response.changed };
  const isDropped = ([, name, id]) =>
    records[name]?.[id] && !changed[name]?.some(record => record.id === id);
  const droppedQueries = queryClient.getQueryCache().findAll({
    queryKey: ['record'],
    predicate: query =>
      query.getObserversCount() > 0 && isDropped(query.queryKey),
  });
  // A record that the user may no longer see answers 404, and stays dropped.
  await Promise.allSettled(
    droppedQueries.map(async ({ queryKey: [, name, id] }) => {
      const record = await fetchRecord(api, name, id);
      changed[name] = [...(changed[name] ?? []), record];
    }),
  );
  return { ...response, changed };
};
