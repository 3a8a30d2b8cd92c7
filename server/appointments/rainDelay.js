// Moves the remaining days of an install together, and tells each person once.
import sortBy from 'lodash-es/sortBy.js';
import uniqBy from 'lodash-es/uniqBy.js';
import sql from 'sql-template-tag';
import { isAppointmentOpen } from '../../domain/appointments.js';
import { rainDelaySchema } from '../../domain/installDelays.js';
import { clampToPast, formatInstant } from '../../domain/time.js';
import { validateInput } from '../../domain/validation.js';
import { HttpError } from '../http/errors.js';
import { recordJobActivity } from '../jobs/jobEvents.js';
import { notifyUsers } from '../notifications/notify.js';
import { recordOnAppointments } from './appointmentEvents.js';
import { lockInstall, selectInstall } from './installQueries.js';
import { assertNoOverlap } from './overlapCheck.js';

// `previousStartAt` stops two people who report the same rain from moving the install twice.
const resolveMove = (move, row) => {
  if (row?.startAt !== move.previousStartAt || !isAppointmentOpen(row)) {
    throw new HttpError(
      409,
      'install_changed',
      'Someone else has changed these install days. Check the new dates first.',
    );
  }
  return { ...move, assigneeId: row.assigneeId };
};

const saveMoves = ({ db, company }, moves, at) =>
  db.execute(sql`
    UPDATE appointments t
    SET start_at = move."startAt", end_at = move."endAt", version = version + 1,
      status = 'scheduled', status_changed_at = ${at}
    FROM jsonb_to_recordset(${JSON.stringify(moves)}) AS move (id uuid, "startAt" timestamptz, "endAt" timestamptz)
    WHERE t.company_id = ${company.id} AND t.id = move.id`);

const publishRainDelay = async (context, job, moves) => {
  const formatTime = instant =>
    formatInstant(instant, context.company.timeZone);
  const entry = { kind: 'rain_delay', summary: 'Rain delay' };
  await recordOnAppointments(context, moves, entry);
  await recordJobActivity(context, job.id, {
    ...entry,
    details: [
      { label: 'From', value: formatTime(moves[0].previousStartAt) },
      { label: 'To', value: formatTime(moves[0].startAt) },
    ],
  });
  for (const firstMove of uniqBy(moves, 'assigneeId')) {
    await notifyUsers(context, {
      userIds: [firstMove.assigneeId],
      kind: 'appointment_changed',
      title: 'Rain delay',
      body: `${job.customerName} · Back to work ${formatTime(firstMove.startAt)}`,
      path: `/appointments/${firstMove.id}`,
    });
  }
};

export const delayInstall = async (context, { jobId, installId }, input) => {
  const { job, rowsById } = await lockInstall(context, jobId, installId);
  const delay = validateInput(rainDelaySchema, input);
  const moves = sortBy(delay.moves, 'startAt').map(move =>
    resolveMove(move, rowsById[move.id]),
  );
  await assertNoOverlap(context, moves, input);
  await saveMoves(context, moves, clampToPast(delay.at, context.now));
  await publishRainDelay(context, job, moves);
  return selectInstall(context, job.id, installId);
};
