// Refuses a double booking until the user has confirmed it.
import keyBy from 'lodash-es/keyBy.js';
import max from 'lodash-es/max.js';
import min from 'lodash-es/min.js';
import uniq from 'lodash-es/uniq.js';
import sql from 'sql-template-tag';
import {
  findOverlaps,
  overlapConfirmationSchema,
} from '../../domain/appointments.js';
import { describeOverlaps } from '../../domain/appointmentText.js';
import { validateInput } from '../../domain/validation.js';
import { selectRecords } from '../access/records.js';
import { acquireLock } from '../database/rows.js';
import { HttpError } from '../http/errors.js';
import userCollection from '../team/userCollection.js';
import { whereIntersects } from './appointmentCollection.js';

const selectNearbyAppointments = ({ db, company }, assigneeIds, candidates) =>
  db.queryRows(sql`
    SELECT id, assignee_id, type, status, contact_name, start_at, end_at FROM appointments t
    WHERE company_id = ${company.id} AND assignee_id = ANY(${assigneeIds}) AND ${whereIntersects(
      {
        startAt: min(candidates.map(candidate => candidate.startAt)),
        endAt: max(candidates.map(candidate => candidate.endAt)),
      },
    )}
    ORDER BY start_at`);

/**
 * Throws a 409 when `candidates` overlap other appointments and `input.confirmOverlap` is not set.
 * Each assignee's schedule stays locked until commit, so call it after taking row locks.
 */
export const assertNoOverlap = async (context, candidates, input) => {
  const { confirmOverlap } = validateInput(overlapConfirmationSchema, input);
  // Sorted, so that two crew bookings cannot deadlock.
  const assigneeIds = uniq(
    candidates.map(candidate => candidate.assigneeId),
  ).sort();
  for (const assigneeId of assigneeIds) {
    await acquireLock(context.db, `schedule:${assigneeId}`);
  }
  if (confirmOverlap) {
    return;
  }
  const overlaps = findOverlaps(
    await selectNearbyAppointments(context, assigneeIds, candidates),
    candidates,
  );
  if (overlaps.length > 0) {
    const usersById = keyBy(await selectRecords(context, userCollection), 'id');
    throw new HttpError(
      409,
      'overlap',
      describeOverlaps(overlaps, usersById, context.company.timeZone),
      { overlaps },
    );
  }
};
