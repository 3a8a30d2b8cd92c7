export const jobWrites = {};
