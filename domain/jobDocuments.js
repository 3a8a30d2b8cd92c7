// The PDFs of a job: material list, work order and completion certificate.
const DOCUMENT_NAMES = {
  materials: 'Materials',
  workOrder: 'Work-order',
  certificate: 'Certificate',
};

export const getJobDocumentFilename = (job, kind) =>
  `${DOCUMENT_NAMES[kind]}-${job.scope.quoteNumber}.pdf`;

/**
 * Splits the photos that were chosen for the customer into `{ before, after }`.
 * Inspection photos stand in when none has the Before stage.
 */
export const selectCertificatePhotos = sharedPhotos => {
  const listStage = stage =>
    sharedPhotos.filter(photo => photo.stage === stage);
  const before = listStage('before');
  return {
    before: before.length > 0 ? before : listStage('inspection'),
    after: listStage('after'),
  };
};
