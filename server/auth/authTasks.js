import sql from 'sql-template-tag';

const pruneCredentials = async ({ db, now }) => {
  await db.execute(sql`DELETE FROM mailed_codes WHERE expires_at <= ${now}`);
  await db.execute(sql`
    DELETE FROM sessions USING users
    WHERE users.id = sessions.user_id AND users.active AND sessions.expires_at <= ${now}`);
};

export default {
  pruneCredentials: { cron: '29 * * * *', run: pruneCredentials },
};
