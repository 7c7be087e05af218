// The scale of effort, pain, energy and sleep.
export const MIN_RATING = 1;
export const MAX_RATING = 10;
