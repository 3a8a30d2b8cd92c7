export const billingScreens = [];
