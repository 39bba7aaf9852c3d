export const styleRefusals = {};
