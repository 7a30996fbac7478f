import { server } from './test-server.js';

const WARNING_LEVEL = 40;
const ERROR_LEVEL = 50;

function listLogLines(minimumLevel: number) {
  return server.logLines.filter((line) => JSON.parse(line).level >= minimumLevel);
}

/** Returns the warnings and errors that the server has logged in this test. */
export function listLoggedProblems() {
  return listLogLines(WARNING_LEVEL);
}

/** The server logs an error each time it answers `internal_error`. */
export function listLoggedErrors() {
  return listLogLines(ERROR_LEVEL);
}
