export const billingWrites = {};
