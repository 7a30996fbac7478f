/** A promise that the test resolves. Node 20 lacks `Promise.withResolvers`. */
export function createDeferred() {
  let resolve!: () => void;
  const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}
