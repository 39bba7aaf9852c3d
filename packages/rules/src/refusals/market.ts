export const marketRefusals = {};
