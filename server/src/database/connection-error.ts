import pg from 'pg';

const NETWORK_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];
/** Connection exceptions, `too_many_connections`, and a shutdown or an administrator's command. */
const CONNECTION_SQLSTATE_PATTERN = /^(08|53300|57P)/;
/** `pg` gives its own errors no code. */
const DRIVER_MESSAGE_PATTERN =
  /^Connection terminated|^Query read timeout$|^timeout exceeded when trying to connect$|is not queryable$/;

/** Whether `error`, or one of its causes, is a failure to open or to keep a connection. */
export function isConnectionError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return error.severity === 'FATAL' || CONNECTION_SQLSTATE_PATTERN.test(error.code ?? '');
  }
  if (!(error instanceof Error)) {
    return false;
  }
  const { code = '', message, cause } = error as NodeJS.ErrnoException;
  return (
    NETWORK_ERROR_CODES.includes(code) ||
    DRIVER_MESSAGE_PATTERN.test(message) ||
    isConnectionError(cause)
  );
}
