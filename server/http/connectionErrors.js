// Recognizes the errors that pg raises while the database is unreachable.

// SQLSTATE: connection exceptions, too many connections, and shutdown or startup.
const SQL_STATE_PATTERN = /^(08|53300|57P0)/;
const SOCKET_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];
// pg and pg-pool give these errors no code.
const MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export const isConnectionError = ({ code, message }) =>
  SQL_STATE_PATTERN.test(code) ||
  SOCKET_ERROR_CODES.includes(code) ||
  MESSAGE_PATTERN.test(message);
