// Native libraries reject with technical messages, which screens would show as they are.

/** Returns a `catch` handler that rethrows with the user-facing `message`. */
export const explainFailure = message => cause => {
  throw new Error(message, { cause });
};
