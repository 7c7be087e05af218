import { NUTRITION_SCENARIOS } from './nutrition';
import { PROGRESS_SCENARIOS } from './progress';
import type { DevScenario } from './scenario';
import { TRAINING_SCENARIOS } from './training';

export const SCENARIOS: readonly DevScenario[] = [
  { id: 'newAccount', label: 'New account', run: async () => {} },
  ...TRAINING_SCENARIOS,
  ...NUTRITION_SCENARIOS,
  ...PROGRESS_SCENARIOS,
];
