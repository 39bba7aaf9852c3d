export const shopRefusals = {};
