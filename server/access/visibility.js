// Who sees what, as SQL conditions. `viewer` is `{ role, id }`, where `id` is a value or a SQL
// expression. Conditions refer to the outer row as `t`, and access/records.js adds the company scope.
import sql from 'sql-template-tag';
import { isOwner } from '../../domain/access.js';

export const ALL_ROWS = sql`true`;

const restrictMembers = (viewer, memberCondition) =>
  isOwner(viewer) ? ALL_ROWS : sql`(${memberCondition})`;

const matchAssignee = (viewer, lead) =>
  sql`(${lead}.assignee_id IS NULL OR ${lead}.assignee_id = ${viewer.id})`;

const matchSellerOrCrew = (viewer, job) =>
  sql`(${job}.sold_by_id = ${viewer.id} OR ${job}.crew_ids @> ARRAY[${viewer.id}]::uuid[])`;

// OFFSET 0 keeps these subqueries correlated; otherwise PostgreSQL hashes the company's rows to answer one page.
const existsOwnLead = (viewer, condition) => sql`EXISTS (
  SELECT FROM leads access_lead
  WHERE access_lead.company_id = t.company_id AND ${condition} AND ${matchAssignee(viewer, sql`access_lead`)} OFFSET 0)`;

const existsOwnJob = (viewer, condition) => sql`EXISTS (
  SELECT FROM jobs access_job
  WHERE access_job.company_id = t.company_id AND ${condition} AND ${matchSellerOrCrew(viewer, sql`access_job`)} OFFSET 0)`;

export const whereOwner = viewer => restrictMembers(viewer, sql`false`);

/** `t` is a lead, or a quote, which holds a copy of its lead's `assignee_id`. */
export const whereLeadVisible = viewer =>
  restrictMembers(viewer, matchAssignee(viewer, sql`t`));

/** `t` is a job. */
export const whereJobVisible = viewer =>
  restrictMembers(viewer, matchSellerOrCrew(viewer, sql`t`));

/** `t` belongs to a lead, as a follow-up does. */
export const whereParentLeadVisible = (viewer, leadId = sql`t.lead_id`) =>
  restrictMembers(
    viewer,
    existsOwnLead(viewer, sql`access_lead.id = ${leadId}`),
  );

/** `t` belongs to a job, as an invoice does. */
export const whereParentJobVisible = (viewer, jobId = sql`t.job_id`) =>
  restrictMembers(viewer, existsOwnJob(viewer, sql`access_job.id = ${jobId}`));

/** `t` is shared by a lead and its job, as a thread or a site photo is. */
export const whereParentLeadOrJobVisible = (viewer, leadId = sql`t.lead_id`) =>
  restrictMembers(
    viewer,
    sql`${whereParentLeadVisible(viewer, leadId)} OR ${existsOwnJob(viewer, sql`access_job.lead_id = ${leadId}`)}`,
  );

/** `t` is a lead that the viewer's devices may still hold. The `Once` conditions allow forwarded writes, and never a read. */
export const whereLeadOnceVisible = viewer => sql`
  ${whereLeadVisible(viewer)}
  OR ${viewer.id} = ANY(t.previous_assignee_ids)
  OR array_position(t.previous_assignee_ids, NULL) IS NOT NULL`;

export const whereJobOnceVisible = (viewer, job = sql`t`) =>
  restrictMembers(
    viewer,
    sql`${matchSellerOrCrew(viewer, job)} OR ${viewer.id} = ANY(${job}.previous_crew_ids)`,
  );

export const whereLeadOrJobOnceVisible = viewer => sql`
  ${whereLeadOnceVisible(viewer)} OR EXISTS (
    SELECT FROM jobs access_job
    WHERE access_job.company_id = t.company_id AND access_job.lead_id = t.id AND ${whereJobOnceVisible(viewer, sql`access_job`)})`;

/** A customer with no lead counts as unassigned: `bool_or` of no rows is NULL. */
export const whereCustomerVisible = (viewer, customerId = sql`t.id`) =>
  restrictMembers(
    viewer,
    sql`${customerId} IS NOT NULL AND (
      (SELECT bool_or(${matchAssignee(viewer, sql`access_lead`)}) FROM leads access_lead
        WHERE access_lead.company_id = t.company_id AND access_lead.customer_id = ${customerId}) IS NOT FALSE
      OR ${existsOwnJob(viewer, sql`access_job.customer_id = ${customerId}`)})`,
  );

/**
 * `t` is a customer or a thread. Joined to its rule, this skips other members' rows before the rule's
 * subqueries run. `= ANY` is NULL when `viewer_ids` is or contains NULL, which stands for every member.
 */
export const whereAmongViewers = viewer =>
  restrictMembers(viewer, sql`(${viewer.id} = ANY(t.viewer_ids)) IS NOT FALSE`);
