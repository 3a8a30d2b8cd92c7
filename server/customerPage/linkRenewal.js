// Mails a fresh link to the address on file. The visitor never chooses or sees that address.
import { HOUR_MS } from '../../domain/time.js';
import { runInTransaction } from '../database/database.js';
import { createNotFoundError } from '../http/errors.js';
import { consumeRateLimit } from '../limits/rateLimit.js';
import { queueCustomerMail } from '../mail/customerMail.js';
import { lockThread } from '../messages/threads.js';
import { createCustomerLink } from './customerLinks.js';

const MAX_RENEWALS_PER_HOUR = 3;

export const mailFreshLink = async (linkContext, linkThread) => {
  await consumeRateLimit(linkContext, {
    key: `linkRenewals:${linkThread.companyId}:${linkThread.id}`,
    limit: MAX_RENEWALS_PER_HOUR,
    windowMs: HOUR_MS,
    message: 'We already sent a new link. Check your inbox and spam folder.',
  });
  await runInTransaction(linkContext, async context => {
    const thread = await lockThread(context, linkThread);
    if (!thread.email) {
      throw createNotFoundError();
    }
    await queueCustomerMail(context, {
      to: thread.email,
      subject: `Your new link from ${context.company.name}`,
      paragraphs: ['Here is the new link that you asked for.'],
      action: {
        label: 'Open your page',
        url: await createCustomerLink(context, thread),
      },
    });
  });
};
