export const catalogRefusals = {};
