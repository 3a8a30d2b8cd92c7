// A clock that runs in real time from wherever a test sets it.
export const createTestClock = () => {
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
