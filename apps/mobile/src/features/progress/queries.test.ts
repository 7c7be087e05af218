import { toQueryContext } from '@/database';
import { createTestContext } from '@/testing/createTestContext';
import { createTestPlan, performSession } from '@/testing/trainingDriver';
import { loadHistory } from './queries';

describe('loadHistory', () => {
  let context;
  let sessions;

  beforeEach(async () => {
    context = await createTestContext();
    ({ sessions } = await createTestPlan(context, { targetDate: '2027-12-26' }));
    await performSession(context, sessions[0]);
    await performSession(context, sessions.at(-5));
  });

  it('leaves out old sessions beyond minimumCount, but counts them', async () => {
    const actual = await loadHistory(toQueryContext(context), 1);

    expect(actual).toMatchObject({ items: [{ log: { sessionId: sessions.at(-5).id } }], totalCount: 2 });
  });

  it('reaches across a long break, with the sets and the check-in', async () => {
    const { items } = await loadHistory(toQueryContext(context), 2);

    const sessionId = sessions[0].id;
    const expected = { checkIn: { sessionId }, sets: expect.arrayContaining([expect.objectContaining({ sessionId })]) };
    expect(items[1]).toMatchObject(expected);
  });
});
