export const adjustments = {};
