export const releaseRefusals = {};
