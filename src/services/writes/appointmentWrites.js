export const appointmentWrites = {};
