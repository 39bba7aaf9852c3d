export const wishes = ``;
