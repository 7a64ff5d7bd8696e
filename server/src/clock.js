export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;

export const systemClock = { now: () => Date.now() };

/** The clock's time plus `offsetMs`, in ISO 8601. */
export function getTimestamp(clock, offsetMs = 0) {
  return new Date(clock.now() + offsetMs).toISOString();
}

export function getAgeMs(clock, timestamp) {
  return clock.now() - Date.parse(timestamp);
}
