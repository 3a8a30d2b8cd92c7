// The lead score and the reasons shown beside it.
import clamp from 'lodash-es/clamp.js';
import sumBy from 'lodash-es/sumBy.js';
import { DAY_MS } from './time.js';

export const AGE_PENALTY_DELAY_MS = 7 * DAY_MS;

export const hasAgePenalty = (lead, now) =>
  lead.status === 'new' &&
  new Date(now) - new Date(lead.createdAt) > AGE_PENALTY_DELAY_MS;

const SCORE_TERMS = [
  { key: 'base', label: 'Base 20', points: 20, appliesTo: () => true },
  {
    key: 'emergency',
    label: 'Emergency +30',
    points: 30,
    appliesTo: lead => lead.urgency === 'emergency',
  },
  {
    key: 'soon',
    label: 'Needed soon +15',
    points: 15,
    appliesTo: lead => lead.urgency === 'soon',
  },
  {
    key: 'stormDamage',
    label: 'Storm damage +15',
    points: 15,
    appliesTo: lead => lead.stormDamage,
  },
  {
    key: 'insuranceClaim',
    label: 'Insurance claim +10',
    points: 10,
    appliesTo: lead => lead.insuranceClaim,
  },
  {
    key: 'contact',
    label: 'Phone and e-mail +10',
    points: 10,
    appliesTo: lead => lead.phone && lead.email,
  },
  {
    key: 'footprint',
    label: 'Footprint given +5',
    points: 5,
    appliesTo: lead => lead.footprintSqft,
  },
  {
    key: 'age',
    label: 'New for over 7 days −15',
    points: -15,
    appliesTo: hasAgePenalty,
  },
];

export const listScoreTerms = (lead, now) =>
  SCORE_TERMS.filter(term => term.appliesTo(lead, now));

export const scoreLead = (lead, now) => {
  const terms = listScoreTerms(lead, now);
  return {
    score: clamp(sumBy(terms, 'points'), 0, 100),
    scoreReasons: terms.map(term => term.label),
  };
};
