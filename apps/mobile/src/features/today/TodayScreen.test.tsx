import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { startSession } from '@/features/training/commands';
import { useSyncStore } from '@/sync/syncStore';
import { createTestContext } from '@/testing/createTestContext';
import { createTestHealthSource, EXHAUSTED_VALUES, TIRED_VALUES } from '@/testing/createTestHealthSource';
import { renderScreen } from '@/testing/renderScreen';
import { createTestPlan, logPrescribedSets } from '@/testing/trainingDriver';
import { TodayScreen } from './TodayScreen';

const date = '2027-01-04';
let context;
let plan;

beforeEach(async () => {
  useSyncStore.setState({ settledDate: date });
  context = await createTestContext({ date });
  plan = await createTestPlan(context);
});

describe('TodayScreen', () => {
  it("opens the player for today's session", async () => {
    renderScreen(<TodayScreen />, context);

    fireEvent.press(await screen.findByRole('button', { name: 'Start session' }));

    await waitFor(() =>
      expect(router.push).toHaveBeenCalledWith({
        pathname: '/player/[sessionId]',
        params: { sessionId: plan.sessions[0].id },
      }),
    );
  });

  it("shows today's session once an empty one from an earlier day is put back", async () => {
    await startSession(context, plan.sessions[0].id);
    context.clock.setDate('2027-01-05');
    renderScreen(<TodayScreen />, context);

    fireEvent.press(await screen.findByRole('button', { name: 'Put it back' }));

    expect(await screen.findByRole('button', { name: 'Start session' })).toBeOnTheScreen();
  });

  it('opens the check-in when a session from an earlier day is finished', async () => {
    const sessionId = plan.sessions[0].id;
    await logPrescribedSets(context, await startSession(context, sessionId));
    context.clock.setDate('2027-01-05');
    renderScreen(<TodayScreen />, context);

    fireEvent.press(await screen.findByRole('button', { name: 'Finish and check in' }));

    await screen.findByRole('button', { name: 'Start session' });
    expect(router.push).toHaveBeenCalledWith({ pathname: '/check-in/[sessionId]', params: { sessionId } });
  });

  it('scores readiness from a morning check', async () => {
    renderScreen(<TodayScreen />, context);

    fireEvent.press(await screen.findByRole('button', { name: 'Do the morning check' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Save' }));

    expect(await screen.findByTestId('readiness-score')).toHaveTextContent('76');
  });

  it('names the missing input in the readiness sheet', async () => {
    renderScreen(<TodayScreen />, context, { healthSource: createTestHealthSource(TIRED_VALUES) });

    fireEvent.press(await screen.findByRole('button', { name: /Readiness 53 of 100/ }));

    expect(await screen.findByText(/Energy: no recent data/)).toBeOnTheScreen();
  });

  it('restores the planned session when the user declines the emergency routine', async () => {
    renderScreen(<TodayScreen />, context, { healthSource: createTestHealthSource(EXHAUSTED_VALUES) });

    fireEvent.press(await screen.findByRole('button', { name: 'Keep the planned session' }));

    expect(await screen.findByRole('button', { name: 'Start session' })).toBeOnTheScreen();
  });

  it('imports no health data until the pull has settled', async () => {
    useSyncStore.setState({ settledDate: null });
    renderScreen(<TodayScreen />, context, { healthSource: createTestHealthSource(TIRED_VALUES) });

    await screen.findByRole('button', { name: 'Start session' });

    expect(await context.database.listRecords('healthSample')).toEqual([]);
  });
});
