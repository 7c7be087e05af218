import type { DevScenario } from './scenario';

export const SCENARIOS: readonly DevScenario[] = [{ id: 'newAccount', label: 'New account', run: async () => {} }];
