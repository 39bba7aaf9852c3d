export const paymentRefusals = {};
