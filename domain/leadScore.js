// The lead score and the reasons shown beside it.
import clamp from 'lodash-es/clamp.js';
import sumBy from 'lodash-es/sumBy.js';
import { DAY_MS } from './time.js';

export const AGE_PENALTY_DELAY_MS = 7 * DAY_MS;

export const hasAgePenalty = (lead, now) =>
  lead.status === 'new' &&
  new Date(now) - new Date(lead.createdAt) > AGE_PENALTY_DELAY_MS;

const SCORE_TERMS = [
  { label: 'Base 20', points: 20, appliesTo: () => true },
  {
    label: 'Emergency +30',
    points: 30,
    appliesTo: lead => lead.urgency === 'emergency',
  },
  {
    label: 'Needed soon +15',
    points: 15,
    appliesTo: lead => lead.urgency === 'soon',
  },
  {
    label: 'Storm damage +15',
    points: 15,
    appliesTo: lead => lead.stormDamage,
  },
  {
    label: 'Insurance claim +10',
    points: 10,
    appliesTo: lead => lead.insuranceClaim,
  },
  {
    label: 'Phone and e-mail +10',
    points: 10,
    appliesTo: lead => lead.phone && lead.email,
  },
  {
    label: 'Footprint given +5',
    points: 5,
    appliesTo: lead => lead.footprintSqft,
  },
  { label: 'New for over 7 days −15', points: -15, appliesTo: hasAgePenalty },
];

export const scoreLead = (lead, now) => {
  const terms = SCORE_TERMS.filter(term => term.appliesTo(lead, now));
  return {
    score: clamp(sumBy(terms, 'points'), 0, 100),
    scoreReasons: terms.map(term => term.label),
  };
};
