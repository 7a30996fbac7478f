import { AxiosError, type AxiosResponse, CanceledError } from 'axios';

import { isOutcomeUnknown } from './unanswered-writes';

const NO_ANSWER = new AxiosError('Network Error', AxiosError.ERR_NETWORK);

function createResponseError(status: number, data: unknown) {
  return new AxiosError('Failed', undefined, undefined, {}, { status, data } as AxiosResponse);
}

it.each([
  ['no answer', NO_ANSWER],
  ['a timeout', new AxiosError('timeout', AxiosError.ECONNABORTED)],
  ["a proxy's 504", createResponseError(504, '<html>Gateway Timeout</html>')],
  ['a lost database connection', createResponseError(503, { code: 'service_unavailable' })],
])('leaves the outcome unknown after %s', (_, error) => {
  expect(isOutcomeUnknown(error)).toBe(true);
});

it.each([
  ['a refusal', createResponseError(409, { code: 'conflict' })],
  ['a rolled-back request', createResponseError(500, { code: 'internal_error' })],
  ['an e-mail that was not sent', createResponseError(503, { code: 'mail_unavailable' })],
  ['a cancelled request', new CanceledError()],
  ['an error of the app itself', new Error('Unreadable photo.')],
])('knows the outcome after %s', (_, error) => {
  expect(isOutcomeUnknown(error)).toBe(false);
});
