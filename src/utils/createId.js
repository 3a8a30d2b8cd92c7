// Ids for new records and idempotency keys are made on the device.
export { v4 as createId } from 'uuid';
