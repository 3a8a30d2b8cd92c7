// Outbox write types for the money of a job.
import { changeOrderWrites } from './changeOrderWrites';
import { claimWrites } from './claimWrites';
import { jobCostWrites } from './jobCostWrites';
import { paymentWrites } from './paymentWrites';

export const billingWrites = {
  ...changeOrderWrites,
  ...claimWrites,
  ...jobCostWrites,
  ...paymentWrites,
};
