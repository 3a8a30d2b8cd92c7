// The child process of startCluster: the real server and its task runner.
import { startTestServer } from '../../test/support/testServer.js';

const { databaseUrl, smtpUrl } = JSON.parse(process.argv[2]);
const server = await startTestServer({
  peer: { database: { url: databaseUrl }, mailCatcher: { url: smtpUrl } },
  config: { rateLimits: { signUpsPerIp: Infinity, mailsPerCompany: Infinity } },
});
await server.worker.start();

process.on('message', ({ clockAdvanceMs = 0 }) => {
  server.clock.advance(clockAdvanceMs);
  process.send({ pid: process.pid });
});
process.on('disconnect', () => process.exit());
process.send({ url: server.url });
