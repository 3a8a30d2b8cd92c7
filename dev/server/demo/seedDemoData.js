// Adds the demo company to a listening server, unless it is already there.
import sql from 'sql-template-tag';
import { createDemoActions } from './demoActions.js';
import { createDemoCompany, DEMO_STAFF } from './demoCompany.js';
import { addDemoHistory } from './demoHistory.js';
import { addDemoWeek } from './demoWeek.js';

/** `services.clock` must be adjustable. */
export const seedDemoData = async ({ db, clock }, serverUrl) => {
  if (
    await db.queryRow(
      sql`SELECT id FROM users WHERE email = ${DEMO_STAFF.dana.email}`,
    )
  ) {
    return;
  }
  const staff = await createDemoCompany(serverUrl);
  const actions = await createDemoActions({
    serverUrl,
    clock,
    owner: staff.dana,
  });
  await addDemoHistory(actions, staff);
  await addDemoWeek(actions, staff);
  clock.reset();
  await db.execute(sql`
    UPDATE notifications SET seen_at = created_at
    WHERE user_id = ANY(${Object.values(staff).map(user => user.id)}) AND created_at < now() - interval '6 hours'`);
};
