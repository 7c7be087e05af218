export const eatingOut = {};
