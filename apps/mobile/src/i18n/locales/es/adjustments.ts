import type { adjustments as english } from '../en/adjustments';

export const adjustments: typeof english = {};
