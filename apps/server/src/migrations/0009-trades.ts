export const trades = ``;
