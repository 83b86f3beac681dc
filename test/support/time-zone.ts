/** Changes the zone of `Date` until the current test ends. Each test starts in Europe/Berlin. */
export const setTimeZone: (timeZone: string) => void = globalThis.setTimeZone;
