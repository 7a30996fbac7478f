import { server } from '../support/test-server.js';

const WARNING_LEVEL = 40;

/** Returns the warnings and errors that the server has logged in this test. */
export function listLoggedProblems() {
  return server.logLines.filter((line) => JSON.parse(line).level >= WARNING_LEVEL);
}
