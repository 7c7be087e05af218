import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';
import { toQueryContext } from '@/database';
import { loadThread } from '@/features/coach/queries';
import { reportPain, swapExercise } from '@/features/training/commands';
import { loadSwapOptions } from '@/features/training/queries';
import { createFixedPlan, findSession, listEntries, performNext } from '@/testing/fixedPlan';
import { renderScreen } from '@/testing/renderScreen';
import { requirePlan } from '@/testing/trainingDriver';
import { AdjustmentLogScreen } from './AdjustmentLogScreen';
import { AdjustmentScreen } from './detail/AdjustmentScreen';

async function renderLog(params, services) {
  const context = await createFixedPlan();
  await performNext(context, 9, 10);
  useLocalSearchParams.mockReturnValue(params);
  renderScreen(<AdjustmentLogScreen />, context, services);
}

async function renderCut(...efforts) {
  const context = await createFixedPlan();
  await performNext(context, ...efforts);
  const [{ adjustment }] = await listEntries(context, 'volume_down');
  useLocalSearchParams.mockReturnValue({ adjustmentId: adjustment.id });
  renderScreen(<AdjustmentScreen />, context);
  await screen.findByText('What caused it');
  return { context, adjustment };
}

describe('the log', () => {
  it('pins a cut above the whole plan’s entries', async () => {
    await renderLog({});

    expect(await screen.findByText('Lighter weeks')).toBeOnTheScreen();
  });

  it('hides the entries that a filter excludes', async () => {
    await renderLog({});

    fireEvent.press(await screen.findByRole('radio', { name: 'Volume' }));

    expect(screen.getAllByTestId(/^entry-/).map(({ props }) => props.testID)).toEqual(['entry-volume_down']);
  });

  it('shares the entries as text', async () => {
    const shareText = jest.fn(async () => undefined);
    await renderLog({ week: '2' }, { textSharing: { shareText } });

    fireEvent.press(await screen.findByRole('button', { name: 'Share' }));

    expect(shareText).toHaveBeenCalledWith(expect.stringMatching(/Week 2 is 20% lighter\n.+\n• 60 sets → 48 sets$/));
  });

  it('says when a week has no changes', async () => {
    await renderLog({ week: '5' });

    expect(await screen.findByText('No changes this week')).toBeOnTheScreen();
  });
});

describe('an entry', () => {
  it('links to a session that triggered it', async () => {
    const { context } = await renderCut(9, 10);
    const { id: sessionId } = await findSession(context, '2027-01-05');

    fireEvent.press(screen.getByRole('button', { name: /Tue 5 Jan/ }));

    expect(router.push).toHaveBeenCalledWith({ pathname: '/session/[sessionId]', params: { sessionId } });
  });

  it('shows each exercise on request', async () => {
    await renderCut(9, 10);

    fireEvent.press(screen.getByRole('button', { name: 'Show each exercise' }));

    expect(screen.getAllByText('3 → 2')).toHaveLength(12);
  });

  it('lists its earlier revisions', async () => {
    await renderCut(9, 10, 9);

    expect(screen.getByTestId('adjustment-revisions')).toHaveTextContent(/two sessions in a row 9 and 10/);
  });

  it('queues a question about itself for the coach', async () => {
    const { context, adjustment } = await renderCut(9, 10);

    fireEvent.press(screen.getByRole('button', { name: 'Ask the coach about this' }));

    await waitFor(() => expect(router.dismissTo).toHaveBeenCalledWith('/coach'));
    expect(await loadThread(context.database)).toMatchObject([{ question: { adjustmentId: adjustment.id } }]);
  });
});

describe('undoing an entry', () => {
  async function undoEntry(context, adjustment, label) {
    useLocalSearchParams.mockReturnValue({ adjustmentId: adjustment.id });
    renderScreen(<AdjustmentScreen />, context);
    fireEvent.press(await screen.findByText(label));
    fireEvent.press(screen.getAllByText(label).at(-1));
    await screen.findByTestId('adjustment-revisions');
  }

  it('lifts the restriction of a deleted pain report', async () => {
    const context = await createFixedPlan();
    const [adjustment] = await reportPain(context, { pain: 6, painAreas: ['knee'] });

    await undoEntry(context, adjustment, 'Delete this report');

    expect((await requirePlan(context)).restrictions).toEqual([]);
  });

  it('restores the exercise of a lasting swap', async () => {
    const context = await createFixedPlan();
    const { id: sessionId, prescription: expected } = (await requirePlan(context)).nextSession;
    const source = { sessionId, exerciseId: expected.exercises[0].exerciseId };
    const [{ id: replacementId }] = await loadSwapOptions(toQueryContext(context), source);
    const [adjustment] = await swapExercise(context, { ...source, replacementId, scope: 'from_now_on' });

    await undoEntry(context, adjustment, 'Undo this swap');

    expect((await requirePlan(context)).nextSession.prescription).toEqual(expected);
  });
});
