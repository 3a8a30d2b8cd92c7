// The mail interface, `{ sendMail(message) }`, over SMTP.
import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 20000;

export const createSmtpMailer = ({ url, fromAddress, requireTls = true }) => {
  const smtpUrl = new URL(url);
  // nodemailer ignores other options when it is given a URL, and reads them from the query string.
  smtpUrl.searchParams.set('requireTLS', String(requireTls));
  for (const option of [
    'connectionTimeout',
    'greetingTimeout',
    'socketTimeout',
  ]) {
    smtpUrl.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = nodemailer.createTransport(smtpUrl.href);
  return {
    sendMail: ({ fromName, ...message }) =>
      transport.sendMail({
        ...message,
        from: { name: fromName, address: fromAddress },
      }),
  };
};
