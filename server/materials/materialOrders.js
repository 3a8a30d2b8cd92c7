// Mails a job's material list to a supplier.
import { getJobDocumentFilename } from '../../domain/jobDocuments.js';
import { materialOrderSchema } from '../../domain/materialLists.js';
import { formatQuantity } from '../../domain/materials.js';
import { formatDate } from '../../domain/time.js';
import { InputError, validateInput } from '../../domain/validation.js';
import { saveFile } from '../files/fileStore.js';
import { recordJobActivity } from '../jobs/jobEvents.js';
import { assertNotCancelled, lockJob } from '../jobs/jobQueries.js';
import { queueMail } from '../mail/queueMail.js';
import { renderMaterialListPdf } from '../pdf/materialListPdf.js';
import { getCoverage } from './coverage.js';
import { getMaterialList, saveMaterialList } from './materialLists.js';

const composeOrderMail = ({ company, user }, job, list) => {
  const { quoteNumber } = job.scope;
  return {
    to: list.supplierEmail,
    replyTo: user.email,
    subject: `${list.isRevision ? 'Revised material order' : 'Material order'} ${quoteNumber} from ${company.name}`,
    paragraphs: [
      `Our material list for ${job.address || job.customerName} is attached. Please use ${quoteNumber} as the PO number.`,
      list.isRevision && 'It replaces the list we sent earlier for this job.',
      list.deliveryDate &&
        `Please deliver by ${formatDate(list.deliveryDate, 'dddd, MMMM D')}.`,
      list.deliveryNote,
      `Thank you,\n${user.name}`,
    ].filter(Boolean),
  };
};

export const mailMaterialList = async (context, jobId, input) => {
  const job = await lockJob(context, jobId);
  assertNotCancelled(job);
  const order = validateInput(materialOrderSchema, input);
  const storedList = await getMaterialList(context, job);
  if (storedList.items.length === 0) {
    throw new InputError({
      items: 'There’s nothing to order yet. Add an item to the list first.',
    });
  }
  const list = {
    ...storedList,
    ...order,
    // Said outright, so that the supplier does not deliver both lists.
    isRevision:
      storedList.supplierEmail === order.supplierEmail &&
      storedList.mailState !== 'failed',
  };
  const fileId = await saveFile(context, {
    contentType: 'application/pdf',
    content: await renderMaterialListPdf(context, job, list),
  });
  const mailId = await queueMail(
    context,
    {
      ...composeOrderMail(context, job, list),
      attachments: [
        { filename: getJobDocumentFilename(job, 'materials'), fileId },
      ],
    },
    {
      resultTask: {
        name: 'recordMaterialMailResult',
        payload: {
          jobId: job.id,
          fileId,
          senderId: context.user.id,
          supplierEmail: order.supplierEmail,
        },
      },
    },
  );
  await recordJobActivity(context, job.id, {
    kind: 'materials_ordered',
    summary: `Material list e-mailed to ${order.supplierEmail}`,
    details: list.items.map(item => ({
      label: item.description,
      value: formatQuantity(item.quantity, item.unit),
    })),
  });
  return saveMaterialList(context, job, {
    ...order,
    mailId,
    mailState: 'pending',
    mailedAt: context.now,
    mailedVersion: list.version,
    mailedCoverage: list.mailedCoverage ?? (await getCoverage(context)),
  });
};
