export const releases = ``;
