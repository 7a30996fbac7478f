import { ApiError } from './errors/api-error.js';

/**
 * Refuses a request whose user saw another value than the current one. A request that states no
 * `expected` value passes. Call it under the row's lock, after answering a repeated request.
 */
export function assertExpected<Value extends string | number | boolean | null>(
  name: string,
  expected: Value | undefined,
  actual: Value,
): void {
  if (expected !== undefined && expected !== actual) {
    throw new ApiError('conflict', `${name} is ${actual}, but the request expected ${expected}.`);
  }
}
