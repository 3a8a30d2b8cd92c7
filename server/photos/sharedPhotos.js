// The site photos that were chosen for the customer.
import sql from 'sql-template-tag';

/** Resolves to `[{ id, caption, stage, annotations, width, height }]`, in the order taken. */
export const listSharedPhotos = ({ db, company }, leadId) =>
  db.queryRows(sql`
    SELECT id, caption, stage, annotations, width, height FROM photos
    WHERE company_id = ${company.id} AND lead_id = ${leadId} AND purpose = 'site' AND is_shared
    ORDER BY taken_at, id`);

/** Call when a quote revision freezes photos: their images then outlive deletion from the site photos. */
export const retainQuotedPhotos = ({ db, company }, photoIds) =>
  db.execute(sql`
    UPDATE photos SET is_quoted = true
    WHERE company_id = ${company.id} AND id = ANY(${photoIds}) AND NOT is_quoted`);
