// The completion and warranty certificate that the customer keeps. It holds no prices.
import zip from 'lodash-es/zip.js';
import { selectCertificatePhotos } from '../../domain/jobDocuments.js';
import { formatInstant } from '../../domain/time.js';
import { LONG_DATE_FORMAT, renderPdf } from './renderPdf.js';
import { describeWorkTable } from './workOrderPdf.js';

const labelPhotos = (photos, label) =>
  photos.map(photo => ({
    ...photo,
    caption: photo.caption ? `${label}: ${photo.caption}` : label,
  }));

/** Puts each Before photo beside an After photo for as long as both last. */
const interleavePhotos = sharedPhotos => {
  const { before, after } = selectCertificatePhotos(sharedPhotos);
  return zip(labelPhotos(before, 'Before'), labelPhotos(after, 'After'))
    .flat()
    .filter(Boolean);
};

export const renderCertificatePdf = (context, certificate) => {
  const { company } = context;
  const { job, claim, sharedPhotos } = certificate;
  const completionDate = formatInstant(
    job.completedAt,
    company.timeZone,
    LONG_DATE_FORMAT,
  );
  return renderPdf(context, {
    title: 'Certificate',
    number: job.scope.quoteNumber,
    blocks: [
      {
        type: 'banner',
        title: job.scope.warranty
          ? 'Certificate of completion and warranty'
          : 'Certificate of completion',
        text: `${company.name} certifies that the work listed here was completed on ${completionDate}.`,
      },
      {
        type: 'facts',
        facts: [
          { label: 'Property', value: job.customerName, detail: job.address },
          { label: 'Completed', value: completionDate },
          claim && {
            label: 'Insurance claim',
            value: claim.claimNumber,
            detail: claim.carrier,
          },
        ],
      },
      describeWorkTable('Work completed', certificate),
      { type: 'text', heading: 'Warranty', text: job.scope.warranty },
      { type: 'signature', label: `For ${company.name}` },
      {
        type: 'photos',
        heading: 'Before and after',
        photos: interleavePhotos(sharedPhotos),
      },
    ],
  });
};
