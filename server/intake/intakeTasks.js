import sql from 'sql-template-tag';
import { REPEAT_WINDOW_MS } from '../../domain/intakeRepeats.js';
import { addMilliseconds } from '../../domain/time.js';

const pruneIntakeContacts = ({ db, now }) =>
  db.execute(
    sql`DELETE FROM intake_contacts WHERE requested_at < ${addMilliseconds(now, -REPEAT_WINDOW_MS)}`,
  );

export default {
  pruneIntakeContacts: { cron: '41 * * * *', run: pruneIntakeContacts },
};
