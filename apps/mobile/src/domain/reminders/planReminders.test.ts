import { planReminders } from './planReminders';

const disabledSettings = {
  isSessionEnabled: false,
  sessionTime: { hour: 17, minute: 30 },
  isCheckInEnabled: false,
  isWeeklyReviewEnabled: false,
};

function planWith(settings, overrides = {}) {
  return planReminders({
    now: new Date('2027-03-10T18:00'),
    settings: { ...disabledSettings, ...settings },
    goal: { startDate: '2027-03-01', targetDate: '2027-03-21' },
    unstartedSessions: [
      { id: 'today', date: '2027-03-10' },
      { id: 'friday', date: '2027-03-12' },
      { id: 'distant', date: '2027-05-12' },
    ],
    unratedSessions: [{ id: 'unrated', finishedAt: new Date('2027-03-10T17:45').toISOString() }],
    ...overrides,
  });
}

describe('planReminders', () => {
  it('plans nothing while every reminder is disabled', () => {
    expect(planWith({})).toEqual([]);
  });

  it('reminds of sessions at the chosen local time, from now until four weeks ahead', () => {
    const actual = planWith({ isSessionEnabled: true });

    expect(actual).toEqual([{ kind: 'session', sessionId: 'friday', instant: new Date('2027-03-12T17:30') }]);
  });

  it('reminds of a missing check-in an hour after the session', () => {
    const actual = planWith({ isCheckInEnabled: true });

    expect(actual).toEqual([{ kind: 'checkIn', sessionId: 'unrated', instant: new Date('2027-03-10T18:45') }]);
  });

  it('reminds of the review on each Monday that follows a plan week', () => {
    const actual = planWith({ isWeeklyReviewEnabled: true }).map(({ instant }) => instant);

    expect(actual).toEqual([new Date('2027-03-15T09:00'), new Date('2027-03-22T09:00')]);
  });

  it('does not remind of a review on the first day of a plan', () => {
    const actual = planWith(
      { isWeeklyReviewEnabled: true },
      { now: new Date('2027-03-01T07:00'), goal: { startDate: '2027-03-01', targetDate: '2027-03-07' } },
    );

    expect(actual).toEqual([{ kind: 'weeklyReview', instant: new Date('2027-03-08T09:00') }]);
  });
});
