// Builds the text and HTML of a queued mail.
import escape from 'lodash-es/escape.js';
import { readFile } from '../files/fileStore.js';
import { renderTemplate } from '../pages/templates.js';

const composeText = ({ paragraphs, action, footer }) =>
  [...paragraphs, action && `${action.label}: ${action.url}`, footer]
    .filter(Boolean)
    .join('\n\n');

// Not every mail client supports the CSS `white-space` property.
const renderLines = text => escape(text).replaceAll('\n', '<br>');

/** Resolves to the argument of `mailer.sendMail` for an outgoing_mails row. */
export const composeMail = async (context, { id, content }) => {
  const { to, subject, fromName, replyTo, attachments = [] } = content;
  return {
    to,
    subject,
    fromName,
    replyTo,
    // A stable Message-ID lets mail clients drop the duplicate if a crash causes a second delivery.
    messageId: `<${id}@${new URL(context.config.publicUrl).hostname}>`,
    text: composeText(content),
    html: renderTemplate('mail/mail', { ...content, renderLines }),
    attachments: await Promise.all(
      attachments.map(async ({ filename, fileId }) => ({
        filename,
        ...(await readFile(context, fileId)),
      })),
    ),
  };
};
