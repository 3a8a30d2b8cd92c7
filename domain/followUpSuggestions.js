// The "Call next" list: who to call, and why.
import orderBy from 'lodash-es/orderBy.js';
import uniqBy from 'lodash-es/uniqBy.js';
import zip from 'lodash-es/zip.js';
import { CALL_COOLDOWN_MS } from './followUps.js';
import { addMilliseconds, DAY_MS, toLocalDate } from './time.js';

const HIGH_SCORE = 50;
const UNANSWERED_DAY_COUNT = 3;
const EXPIRY_PHRASES = ['today', 'tomorrow', 'in 2 days', 'in 3 days'];
const MAX_SUGGESTION_COUNT = 5;

const suggestLeadCalls = leads =>
  orderBy(
    leads.filter(lead => lead.status === 'new' && lead.score >= HIGH_SCORE),
    ['score', 'createdAt'],
    ['desc', 'desc'],
  ).map(lead => ({ lead, reason: `Score ${lead.score}, not contacted yet` }));

const findQuoteReason = ({ number, sentAt, validUntil }, now, today) => {
  const daysSinceSent = Math.floor((new Date(now) - new Date(sentAt)) / DAY_MS);
  const daysLeft = (new Date(validUntil) - new Date(today)) / DAY_MS;
  if (EXPIRY_PHRASES[daysLeft]) {
    return `Quote ${number} expires ${EXPIRY_PHRASES[daysLeft]}`;
  }
  return daysLeft > 0 && daysSinceSent >= UNANSWERED_DAY_COUNT
    ? `Quote ${number} unanswered for ${daysSinceSent} days`
    : null;
};

const suggestQuoteCalls = (quotes, leadsById, now, today) =>
  orderBy(
    quotes.filter(quote => quote.status === 'sent'),
    ['validUntil', 'sentAt'],
  )
    .map(quote => ({
      lead: leadsById[quote.leadId],
      reason: findQuoteReason(quote, now, today),
    }))
    .filter(
      ({ lead, reason }) =>
        reason && lead && !['won', 'lost'].includes(lead.status),
    );

/**
 * Returns `[{ lead, reason }]` for the user's own and unassigned leads. A lead with an open or a
 * recently completed follow-up is left out. Leads and quotes alternate, so a storm cannot bury quotes.
 */
export const listCallSuggestions = ({
  leadsById,
  quotes,
  followUps,
  userId,
  now,
  timeZone,
}) => {
  const cooldownStart = addMilliseconds(now, -CALL_COOLDOWN_MS);
  const handledLeadIds = new Set(
    followUps
      .filter(({ completedAt }) => !completedAt || completedAt > cooldownStart)
      .map(followUp => followUp.leadId),
  );
  const isCallable = ({ lead }) =>
    Boolean(lead.phone) &&
    (lead.assigneeId ?? userId) === userId &&
    !handledLeadIds.has(lead.id);

  const today = toLocalDate(now, timeZone);
  const suggestions = zip(
    suggestLeadCalls(Object.values(leadsById)).filter(isCallable),
    suggestQuoteCalls(quotes, leadsById, now, today).filter(isCallable),
  );
  return uniqBy(suggestions.flat().filter(Boolean), 'lead.id').slice(
    0,
    MAX_SUGGESTION_COUNT,
  );
};
