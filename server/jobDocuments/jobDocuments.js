// Gathers what a job's PDFs show. Each `job` comes from getJob, which checks access.
import sql from 'sql-template-tag';
import { findRecord } from '../access/records.js';
import { readFile } from '../files/fileStore.js';
import { HttpError } from '../http/errors.js';
import claimCollection from '../insurance/claimCollection.js';
import { getMaterialList } from '../materials/materialLists.js';
import { renderCertificatePdf } from '../pdf/certificatePdf.js';
import { renderMaterialListPdf } from '../pdf/materialListPdf.js';
import { renderWorkOrderPdf } from '../pdf/workOrderPdf.js';
import { listSharedPhotos } from '../photos/sharedPhotos.js';

const MAX_WORK_ORDER_PHOTO_COUNT = 30;

const readWork = async (context, job) => ({
  job,
  list: await getMaterialList(context, job),
  changeOrders: await context.db.queryRows(sql`
    SELECT number, title, notes, line_items FROM change_orders
    WHERE company_id = ${context.company.id} AND job_id = ${job.id} AND status = 'signed'
    ORDER BY closed_at, id`),
});

export const createMaterialListPdf = async (context, job) =>
  renderMaterialListPdf(context, job, await getMaterialList(context, job));

export const createWorkOrderPdf = async (context, job) => {
  const { db, company } = context;
  const crew = await db.queryRows(
    sql`SELECT name FROM users WHERE company_id = ${company.id} AND id = ANY(${job.crewIds}) ORDER BY name`,
  );
  const workDays = await db.queryRows(sql`
    SELECT DISTINCT start_at FROM appointments
    WHERE company_id = ${company.id} AND job_id = ${job.id} AND type IN ('install', 'repair') AND status <> 'cancelled'
    ORDER BY start_at`);
  const photos = await db.queryRows(sql`
    SELECT id, caption FROM photos
    WHERE company_id = ${company.id} AND lead_id = ${job.leadId} AND purpose = 'site'
      AND stage <> 'after' AND (caption <> '' OR annotations <> '[]')
    ORDER BY taken_at, id LIMIT ${MAX_WORK_ORDER_PHOTO_COUNT}`);
  return renderWorkOrderPdf(context, {
    ...(await readWork(context, job)),
    crewNames: crew.map(member => member.name),
    startTimes: workDays.map(workDay => workDay.startAt),
    photos,
  });
};

export const createCertificatePdf = async (context, job) => {
  if (job.status !== 'completed') {
    throw new HttpError(
      409,
      'job_not_completed',
      'The certificate is ready once the job is marked completed.',
    );
  }
  return renderCertificatePdf(context, {
    ...(await readWork(context, job)),
    claim: await findRecord(context, claimCollection, job.leadId),
    sharedPhotos: await listSharedPhotos(context, job.leadId),
  });
};

/** Resolves to the copy that was last sent to the customer, or to a current one if none was. */
export const readCustomerCertificate = async (context, job) => {
  const { certificateFileId } = await context.db.queryRow(
    sql`SELECT certificate_file_id FROM jobs WHERE company_id = ${context.company.id} AND id = ${job.id}`,
  );
  return certificateFileId
    ? (await readFile(context, certificateFileId)).content
    : createCertificatePdf(context, job);
};
