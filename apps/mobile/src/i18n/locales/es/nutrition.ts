import type { nutrition as english } from '../en/nutrition';

export const nutrition: typeof english = {};
