// Each report groups a source's records by `selectKey`. A figure and the records behind it use the
// same expressions, so they always agree. `buildRows` labels and orders the groups.
import min from 'lodash-es/min.js';
import orderBy from 'lodash-es/orderBy.js';
import sumBy from 'lodash-es/sumBy.js';
import unionBy from 'lodash-es/unionBy.js';
import upperFirst from 'lodash-es/upperFirst.js';
import sql from 'sql-template-tag';
import { LEAD_SOURCE_LABELS, UNASSIGNED } from '../../domain/leads.js';
import { listMonths } from '../../domain/reports.js';
import { formatDate, toLocalDate } from '../../domain/time.js';
import { selectRecords } from '../access/records.js';
import userCollection from '../team/userCollection.js';
import {
  defineJobSource,
  defineLeadSource,
  definePaymentSource,
} from './reportSources.js';

const MAX_LOST_REASONS = 20;
const FUNNEL_LABELS = {
  new: 'Leads',
  contacted: 'Contacted',
  scheduled: 'Scheduled',
  quoted: 'Quoted',
  won: 'Won',
};
const FUNNEL_STAGES = Object.keys(FUNNEL_LABELS);
const RESPONSE_TIME_LABELS = {
  minutes: 'Within 15 minutes',
  hour: 'Within an hour',
  day: 'Within a day',
  later: 'After a day',
  never: 'Not contacted yet',
};
const COUNT_WON = sql`count(*) FILTER (WHERE t.status = 'won')`;

const orderByCount = groups =>
  orderBy(groups, ['count', 'key'], ['desc', 'asc']);
const sumCounts = (groups, keys) =>
  sumBy(
    groups.filter(group => keys.includes(group.key)),
    'count',
  );
const listStagesFrom = stage =>
  FUNNEL_STAGES.slice(FUNNEL_STAGES.indexOf(stage));

// A month with nothing in it is a figure too, from the first month that has one until today.
const addEmptyMonths = (groups, { company, now }, period) => {
  if (groups.length === 0) {
    return [];
  }
  const months = listMonths(
    min(groups.map(group => group.key)),
    min([period.to, toLocalDate(now, company.timeZone)]),
  );
  return unionBy(
    groups,
    months.map(key => ({ key, count: 0, amount: '0.00' })),
    'key',
  );
};

const defineMonthlyReport = defineSource => ({
  defineSource,
  selectKey: source => sql`left((${source.date})::text, 7)`,
  buildRows: (groups, context, period) =>
    orderBy(addEmptyMonths(groups, context, period), 'key').map(group => ({
      ...group,
      label: formatDate(`${group.key}-01`, 'MMM YYYY'),
    })),
});

export const REPORT_DEFINITIONS = {
  sold: defineMonthlyReport(defineJobSource),
  collected: defineMonthlyReport(definePaymentSource),

  // A lead counts in every stage up to the furthest one that it reached.
  funnel: {
    defineSource: defineLeadSource,
    selectKey: () => sql`CASE
      WHEN t.status <> 'lost' THEN t.status
      WHEN t.status_before_lost = 'won' THEN 'quoted'
      ELSE coalesce(t.status_before_lost, 'new') END`,
    expandKey: listStagesFrom,
    buildRows: groups =>
      FUNNEL_STAGES.map(key => ({
        key,
        label: FUNNEL_LABELS[key],
        count: sumCounts(groups, listStagesFrom(key)),
      })),
  },

  sources: {
    defineSource: defineLeadSource,
    selectKey: () => sql`t.source`,
    countWon: COUNT_WON,
    buildRows: groups =>
      orderByCount(groups).map(group => ({
        ...group,
        label: LEAD_SOURCE_LABELS[group.key],
      })),
  },

  'close-rate': {
    defineSource: defineLeadSource,
    selectKey: () => sql`coalesce(t.assignee_id::text, ${UNASSIGNED})`,
    countWon: COUNT_WON,
    buildRows: async (groups, context) => {
      const users = await selectRecords(context, userCollection);
      return orderBy(
        orderByCount(groups),
        group => group.wonCount / group.count,
        'desc',
      ).map(group => ({
        ...group,
        label: users.find(user => user.id === group.key)?.name ?? 'Unassigned',
      }));
    },
  },

  'response-time': {
    defineSource: defineLeadSource,
    // A lead that moved on with no call or message, such as an imported one, has no response time.
    where: sql`t.first_contacted_at IS NOT NULL OR t.status = 'new'`,
    selectKey: () => sql`CASE
      WHEN t.first_contacted_at IS NULL THEN 'never'
      WHEN t.first_contacted_at - t.created_at <= interval '15 minutes' THEN 'minutes'
      WHEN t.first_contacted_at - t.created_at <= interval '1 hour' THEN 'hour'
      WHEN t.first_contacted_at - t.created_at <= interval '1 day' THEN 'day'
      ELSE 'later' END`,
    buildRows: groups =>
      Object.entries(RESPONSE_TIME_LABELS).map(([key, label]) => ({
        key,
        label,
        count: sumCounts(groups, [key]),
      })),
  },

  'lost-reasons': {
    defineSource: defineLeadSource,
    where: sql`t.status = 'lost'`,
    selectKey: () => sql`lower(t.lost_reason)`,
    buildRows: groups =>
      orderByCount(groups)
        .slice(0, MAX_LOST_REASONS)
        .map(group => ({ ...group, label: upperFirst(group.key) })),
  },
};
