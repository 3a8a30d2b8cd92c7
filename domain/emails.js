// E-mail addresses are stored and compared in lower case.
import { string } from 'yup';

const emailSchema = string()
  .email()
  .max(254)
  .matches(/\.[^.@]{2,}$/);

/** Returns the lower-case form of `text`, or null when it is not an e-mail address. */
export const normalizeEmail = text =>
  emailSchema.isValidSync(text) ? text.toLowerCase() : null;
