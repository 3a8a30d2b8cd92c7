import { setTimeout as sleep } from 'node:timers/promises';

/** Polls `getValue` and resolves to its first truthy result. */
export const waitUntil = async (getValue, timeoutMs = 20000) => {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(25);
  }
  throw new Error(`waitUntil exceeded timeoutMs=${timeoutMs}: ${getValue}`);
};
