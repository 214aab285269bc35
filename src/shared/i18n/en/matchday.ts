export const matchday = {};
