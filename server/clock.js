// The real clock. Tests hand buildServer one that they control.
export const systemClock = { now: () => new Date() };
