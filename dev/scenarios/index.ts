import type { DevScenario } from './scenario';
import { TRAINING_SCENARIOS } from './training';

export const SCENARIOS: readonly DevScenario[] = [
  { id: 'newAccount', label: 'New account', run: async () => {} },
  ...TRAINING_SCENARIOS,
];
