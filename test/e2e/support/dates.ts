/** In the configured time zone, Europe/London, local time equals UTC on this date. */
export const MONDAY_MORNING = '2027-01-11T09:00:00Z';

export const DAY_MS = 86_400_000;
