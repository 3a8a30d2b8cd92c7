// Every kind of write that the outbox can hold. docs/architecture.md describes a write type.
// Type names and payloads are stored on devices, so changing one needs a storage migration.
import { leadWrites } from './leadWrites';
import { customerWrites } from './customerWrites';
import { followUpWrites } from './followUpWrites';
import { quoteWrites } from './quoteWrites';
import { photoWrites } from './photoWrites';
import { appointmentWrites } from './appointmentWrites';
import { notificationWrites } from './notificationWrites';
import { messageWrites } from './messageWrites';
import { jobWrites } from './jobWrites';
import { billingWrites } from './billingWrites';
import { materialWrites } from './materialWrites';

export const writeTypes = {
  ...leadWrites,
  ...customerWrites,
  ...followUpWrites,
  ...quoteWrites,
  ...photoWrites,
  ...appointmentWrites,
  ...notificationWrites,
  ...messageWrites,
  ...jobWrites,
  ...billingWrites,
  ...materialWrites,
};
