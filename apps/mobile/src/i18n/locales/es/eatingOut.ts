import type { eatingOut as english } from '../en/eatingOut';

export const eatingOut: typeof english = {};
