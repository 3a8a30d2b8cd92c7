// Gives a departing user's open appointments and follow-ups to a colleague.
import sql from 'sql-template-tag';
import { OPEN_APPOINTMENT_STATUSES } from '../../domain/appointments.js';
import { notifyUsers } from '../notifications/notify.js';
import { whereEndsAfter } from './appointmentCollection.js';

/** Past appointments keep their assignee. Overlaps are allowed, because no visit may be dropped. */
export const handOverSchedule = async (context, { fromUserId, toUserId }) => {
  const { db, company, now } = context;
  const appointmentCount = await db.execute(sql`
    UPDATE appointments SET assignee_id = ${toUserId}, version = version + 1
    WHERE company_id = ${company.id} AND id = ANY(ARRAY(
      SELECT id FROM appointments t
      WHERE company_id = ${company.id} AND assignee_id = ${fromUserId}
        AND status = ANY(${OPEN_APPOINTMENT_STATUSES}) AND ${whereEndsAfter(now)}
      ORDER BY id FOR NO KEY UPDATE))`);
  await db.execute(sql`
    UPDATE follow_ups SET assignee_id = ${toUserId}, is_notified = false
    WHERE company_id = ${company.id} AND assignee_id = ${fromUserId} AND completed_at IS NULL`);
  if (appointmentCount > 0) {
    await notifyUsers(context, {
      userIds: [toUserId],
      kind: 'appointment_changed',
      title:
        appointmentCount === 1
          ? '1 appointment handed to you'
          : `${appointmentCount} appointments handed to you`,
      body: 'Check your schedule for overlaps.',
      path: '/schedule',
    });
  }
};
