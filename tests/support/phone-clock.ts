const readSystemTime = Date.now;
let offsetMs = 0;

// Jest's fake `Date` advances only with timers, so it would fall behind the server's clock.
Date.now = () => readSystemTime() + offsetMs;
globalThis.Date = new Proxy(Date, {
  construct: (target, parameters, newTarget) =>
    Reflect.construct(target, parameters.length > 0 ? parameters : [Date.now()], newTarget),
});

/** Makes `Date` run at real speed from `instant`, for both the app and the test. */
export function setPhoneClock(instant: Date | string) {
  offsetMs = new Date(instant).getTime() - readSystemTime();
}
