// Mail about a person's account. It comes from Eavesline, outside any company's limit or deletion.
import { queueMail } from '../mail/queueMail.js';

export const queueAccountMail = (context, content) =>
  queueMail({ ...context, company: null }, content);

/** Tells the context's user that one of their credentials changed. */
export const queueSecurityNotice = (context, subject, description) =>
  queueAccountMail(context, {
    to: context.user.email,
    subject,
    paragraphs: [
      description,
      `If this wasn’t you, tell your company’s owner and write to ${context.config.supportEmail} right away.`,
    ],
  });
