import { copyRows, createSecondPhone } from '@/testing/copyRows';
import { createFixedPlan, findSession, performNext } from '@/testing/fixedPlan';
import { logPrescribedSets } from '@/testing/trainingDriver';
import { discardSession, startSession } from './commands';
import { repairSessionLogs } from './repairSessionLogs';

const DATE = '2027-01-04';

/** Returns two phones, of which the second has started the first session late in the evening, offline. */
async function createPhones() {
  const phone = await createFixedPlan();
  const laterPhone = await createSecondPhone(phone);
  laterPhone.clock.setDate(DATE, 23);
  const { sessionId } = await startSession(laterPhone, (await findSession(phone, DATE)).id);

  async function getStatusAfterSync() {
    await copyRows(laterPhone, phone);
    await repairSessionLogs(phone);
    return (await findSession(phone, DATE)).status;
  }
  return { phone, laterPhone, sessionId, getStatusAfterSync };
}

describe('repairSessionLogs', () => {
  it('keeps a session done when another phone starts it later', async () => {
    const { phone, getStatusAfterSync } = await createPhones();
    await performNext(phone, 7);

    expect(await getStatusAfterSync()).toBe('done');
  });

  it('keeps a session with sets in progress when another phone discards it later', async () => {
    const { phone, laterPhone, sessionId, getStatusAfterSync } = await createPhones();
    await logPrescribedSets(phone, await startSession(phone, sessionId));
    await discardSession(laterPhone, sessionId);

    expect(await getStatusAfterSync()).toBe('in_progress');
  });

  it('leaves a session without sets discarded', async () => {
    const { phone, laterPhone, sessionId, getStatusAfterSync } = await createPhones();
    await startSession(phone, sessionId);
    await discardSession(laterPhone, sessionId);

    expect(await getStatusAfterSync()).toBe('planned');
  });
});
