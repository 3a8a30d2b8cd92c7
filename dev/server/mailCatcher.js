// A loopback SMTP server that keeps what it receives in memory.
import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

// Mail to this domain is refused, so that failed delivery can be tried out.
export const BOUNCING_DOMAIN = 'bounce.example.com';

export const startMailCatcher = async ({ port = 0 } = {}) => {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, session, callback) =>
      callback(
        address.endsWith(`@${BOUNCING_DOMAIN}`)
          ? Object.assign(new Error('No such mailbox'), { responseCode: 550 })
          : null,
      ),
    onData: (stream, session, callback) =>
      simpleParser(stream).then(message => {
        messages.push(message);
        callback();
      }, callback),
  });
  // A client that disconnects mid-message is reported as an 'error' event.
  smtpServer.on('error', error =>
    console.warn(`Mail catcher: ${error.message}`),
  );
  await once(smtpServer.listen(port, '127.0.0.1'), 'listening');
  return {
    messages,
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
};
