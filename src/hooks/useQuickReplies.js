// The company's quick replies, and choosing one filled in for a thread.
import minBy from 'lodash-es/minBy.js';
import { getThreadId } from '../../domain/messages';
import { getFirstName } from '../../domain/names';
import {
  DEFAULT_QUICK_REPLIES,
  fillQuickReply,
  listPlaceholders,
} from '../../domain/quickReplies';
import { formatInstant, MINUTE_MS } from '../../domain/time';
import { chooseOption } from '../services/feedback';
import { useAccount, useCompany, useCurrentUser } from './useAccount';
import { useCachedRecord } from './useRecords';

const ARRIVAL_DELAYS_MINUTES = [10, 20, 30, 45, 60, 90];
const ARRIVAL_ROUNDING_MS = 5 * MINUTE_MS;

const findNextVisit = (records, threadId) => {
  const now = new Date().toISOString();
  const visits = Object.values(records.appointments ?? {}).filter(
    visit =>
      getThreadId(visit) === threadId &&
      visit.status === 'scheduled' &&
      visit.startAt > now,
  );
  return minBy(visits, 'startAt');
};

const chooseArrivalTime = timeZone =>
  chooseOption({
    title: 'When will you be there?',
    options: ARRIVAL_DELAYS_MINUTES.map(minutes => {
      const arrivalMs =
        Math.round((Date.now() + minutes * MINUTE_MS) / ARRIVAL_ROUNDING_MS) *
        ARRIVAL_ROUNDING_MS;
      const time = formatInstant(arrivalMs, timeZone, 'h:mm A');
      return { value: time, label: `In ${minutes} minutes`, detail: time };
    }),
  });

export const useQuickReplies = () =>
  useCachedRecord('messageSettings', useAccount().companyId)?.quickReplies ??
  DEFAULT_QUICK_REPLIES;

/** Returns `chooseQuickReply(thread)`, which resolves to the text, or to undefined when dismissed. */
export const useChooseQuickReply = () => {
  const { recordStore } = useAccount();
  const quickReplies = useQuickReplies();
  const user = useCurrentUser();
  const { name: companyName, timeZone } = useCompany();

  return async thread => {
    const visit = findNextVisit(recordStore.getState(), thread.id);
    const values = {
      name: getFirstName(thread.name),
      me: getFirstName(user.name),
      company: companyName,
      time: '[time]',
      visit:
        visit &&
        formatInstant(visit.startAt, timeZone, 'dddd, MMM D [at] h:mm A'),
    };
    const usableReplies = quickReplies.filter(
      ({ body }) => visit || !listPlaceholders(body).includes('visit'),
    );
    const chosenIndex = await chooseOption({
      title: 'Quick replies',
      options: usableReplies.map(({ title, body }, index) => ({
        value: index,
        label: title,
        detail: fillQuickReply(body, values),
      })),
    });
    if (chosenIndex === undefined) {
      return undefined;
    }
    const { body } = usableReplies[chosenIndex];
    if (!listPlaceholders(body).includes('time')) {
      return fillQuickReply(body, values);
    }
    const time = await chooseArrivalTime(timeZone);
    return time && fillQuickReply(body, { ...values, time });
  };
};
