export const tradeRefusals = {};
