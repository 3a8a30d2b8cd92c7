export { createAdjustableClock as createTestClock } from '../../dev/server/adjustableClock.js';
