export const storageRefusals = {};
