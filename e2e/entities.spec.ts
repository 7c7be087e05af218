// Runs the app's commands without a browser, and sends what they write to the real server.
import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { createApiClient, type ApiClient } from '@/api/client';
import { FIELD_NAMES_BY_ENTITY_TYPE } from '@/api/entityFields.gen';
import { requestCode, verifyCode } from '@/features/auth/signIn';
import { askQuestion } from '@/features/coach/commands';
import { sendQueuedQuestions } from '@/features/coach/sendQuestions';
import { importHealthSamples, saveMorningCheck } from '@/features/health/commands';
import { excludeIngredient } from '@/features/nutrition/commands';
import { writeAllergies } from '@/features/profile/commands';
import { awardDueBadges } from '@/features/progress/achievements';
import { updateReviews } from '@/features/review/commands';
import { saveLabel } from '@/features/scanner/commands';
import { saveCustomItem, setLineChecked } from '@/features/shopping/commands';
import { createRandomId } from '@/domain/recordId';
import { pullChanges } from '@/sync/pullChanges';
import { pushChanges } from '@/sync/pushChanges';
import { createSyncServer } from '@/sync/syncServer';
import { createTestContext, type TestContext } from '@/testing/createTestContext';
import { createTestServices } from '@/testing/createTestServices';
import { actionArbitrary, goalArbitrary, runAction } from '@/testing/trainingActions';
import { createTestPlan } from '@/testing/trainingDriver';
import { SCENARIOS } from '../dev/scenarios';
import { API_URL } from './support/environment';
import { createEmail } from './support/signIn';

const HISTORY_PARAMETERS = { seed: 20270104, numRuns: 8 };
const MACROS = { kcal: 400, proteinG: 10.5, carbsG: 60, fatG: 12 };
const connectivity = { isOnline: () => true, subscribe: () => () => undefined };

async function signIn({ clock }: TestContext): Promise<ApiClient> {
  const { tokenStorage } = createTestServices(clock);
  const api = createApiClient({ apiUrl: API_URL, connectivity, tokenStorage }, () => undefined);
  const email = createEmail();
  await requestCode(api, { email });
  const { code } = await api.sendPublic<{ code: string }>({ url: '/dev/inbox', params: { email } });
  await verifyCode(api, tokenStorage, { email, code });
  return api;
}

async function runScenario(context: TestContext, id: string): Promise<void> {
  await SCENARIOS.find((scenario) => scenario.id === id).run(context);
}

/** Uses every feature outside training once. */
async function useOtherFeatures(context: TestContext, api: ApiClient): Promise<void> {
  await runScenario(context, 'nutritionWeek');
  await runScenario(context, 'habitsAndWeights');
  await runScenario(context, 'nextSessionPerformed');
  await context.database.runTransaction((transaction) => writeAllergies(transaction, ['peanuts']));
  await excludeIngredient(context, 'banana');
  await setLineChecked(context, { weekStart: '2027-01-04', ingredientId: 'white_rice', grams: 250 });
  await saveCustomItem(context, { name: 'Café ☕', isChecked: false });
  const label = { name: 'Oat bar', per100: MACROS, servingG: 30, allergens: ['peanuts' as const] };
  await saveLabel(context, { scanId: createRandomId(), barcode: '0036000291452', label });
  await importHealthSamples(context, {
    ...createTestServices(context.clock).healthSource,
    read: async (metric, _, date) => [{ date, value: 55, ...(metric === 'hrv' && { hrvMethod: 'sdnn' as const }) }],
  });
  await saveMorningCheck(context, { energy: 3, sleep: 4 });
  await askQuestion(context, { text: '¿Qué entreno hoy?' });
  await sendQueuedQuestions({ ...context, api, connectivity });
  context.clock.setDate('2027-01-12');
  await updateReviews(context);
  await awardDueBadges(context);
}

function listRows({ database }: TestContext) {
  return database.runSyncTransaction(async (transaction) =>
    Object.entries(await transaction.listAllRecords()).map(([entityType, rows]) => ({
      entityType,
      rowsById: new Map(rows.map((row) => [row.id, row])),
    })),
  );
}

/** Pushes the rows of `context`, checks that a new phone restores all of them, and returns their entity types. */
async function expectRoundTrip(context: TestContext, api: ApiClient): Promise<string[]> {
  const server = createSyncServer(api);
  await pushChanges(context.database, {
    ...server,
    async push(request) {
      const result = await server.push(request);
      expect(result.rejections.map(({ index, detail }) => `${request.changes[index].entityType} ${detail}`)).toEqual(
        [],
      );
      return result;
    },
  });
  const newPhone = await createTestContext();
  await pullChanges(newPhone, server);

  const expected = await listRows(context);
  expect(await listRows(newPhone)).toEqual(expected);
  return expected.map(({ entityType }) => entityType);
}

test('the server accepts every entity as the app writes it, and returns it unchanged', async () => {
  const context = await createTestContext();
  const api = await signIn(context);
  await useOtherFeatures(context, api);
  const entityTypes = await expectRoundTrip(context, api);

  const historyArbitrary = fc.tuple(goalArbitrary, fc.array(actionArbitrary, { minLength: 40, maxLength: 40 }));
  for (const [goal, actions] of fc.sample(historyArbitrary, HISTORY_PARAMETERS)) {
    const phone = await createTestContext();
    await createTestPlan(phone, goal);
    for (const action of actions) await runAction(phone, action);
    await updateReviews(phone);
    entityTypes.push(...(await expectRoundTrip(phone, await signIn(phone))));
  }

  expect(new Set(entityTypes)).toEqual(new Set(Object.keys(FIELD_NAMES_BY_ENTITY_TYPE)));
});
