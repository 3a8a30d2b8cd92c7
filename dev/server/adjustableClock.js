// A clock that runs in real time from wherever it is set, for tests and for the demo data’s history.
export const createAdjustableClock = () => {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime: instant => {
      offsetMs = new Date(instant) - Date.now();
    },
    advance: durationMs => {
      offsetMs += durationMs;
    },
    reset: () => {
      offsetMs = 0;
    },
  };
};
