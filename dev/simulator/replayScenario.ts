import type { Experience, RaceDetails } from '@/api/schema.gen';
import { toQueryContext } from '@/database';
import { createGoal, skipSession } from '@/features/training/commands';
import { loadSession } from '@/features/training/queries';
import type { TestContext } from '@/testing/createTestContext';
import { DEFAULT_BODY_KILOGRAMS, DEFAULT_SETTINGS, performSession, requirePlan } from '@/testing/trainingDriver';
import type { Scenario } from './scenarioSchema';

const RUNNING_BACKGROUNDS: Record<Experience, Omit<RaceDetails, 'distance'>> = {
  novice: { weeklyMinutes: 45, longestRunMinutes: 20 },
  intermediate: { weeklyMinutes: 150, longestRunMinutes: 60 },
  advanced: { weeklyMinutes: 260, longestRunMinutes: 90 },
};

async function createScenarioGoal(context: TestContext, { startDate, goal, profile }: Scenario): Promise<void> {
  const { weightKg = DEFAULT_BODY_KILOGRAMS, allergies, ...profileSettings } = profile;
  const { raceDistance: distance, ...goalSettings } = goal;
  const settings = { ...DEFAULT_SETTINGS, ...profileSettings };
  context.clock.setDate(startDate);
  await createGoal(context, {
    goal: { ...goalSettings, race: { distance, ...RUNNING_BACKGROUNDS[settings.experience ?? 'intermediate'] } },
    settings,
    allergies,
    bodyWeight: { value: weightKg, unit: 'kg' },
  });
}

/**
 * Creates the scenario's goal and runs one item per planned session through the app's commands. The item of the goal's
 * event, or of a session that a restriction has made a rest day, only advances the clock.
 */
export async function replayScenario(context: TestContext, scenario: Scenario): Promise<void> {
  await createScenarioGoal(context, scenario);
  const { sessions } = await requirePlan(context);
  if (scenario.sessions.length > sessions.length) {
    throw new Error(
      `sessions has ${scenario.sessions.length} items, but the plan has only ${sessions.length} sessions`,
    );
  }

  for (const [index, session] of sessions.entries()) {
    const item = scenario.sessions[index];
    if (!item) return;
    context.clock.setDate(session.date, 12);
    const detail = await loadSession(toQueryContext(context), session.id);
    if (session.prescription.event || detail?.session.status === 'rest') continue;
    if (item.skip) await skipSession(context, session.id);
    else await performSession(context, session, { ...item, painAreas: item.painAreaCodes });
  }
}
