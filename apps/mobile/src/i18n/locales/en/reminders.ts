export const reminders = {
  title: 'Reminders',
  session: {
    setting: 'Training days',
    hint: 'At {{time}} on days with a session',
    title: 'Today: {{session}}',
    body: 'Your session is ready when you are.',
  },
  checkIn: {
    setting: 'Missing check-in',
    hint: '{{minutes}} minutes after a session',
    title: 'How did your session feel?',
    body: 'Twenty seconds keep your plan in tune with you.',
  },
  weeklyReview: {
    setting: 'Weekly review',
    hint: 'Mondays at {{time}}',
    title: 'Your week in review',
    body: 'See what you did and what changes next.',
  },
  time: 'Time on training days',
  hour: 'Hour',
  note: 'Reminders are set on this phone and follow your plan when it changes.',
  denied: {
    title: 'Notifications are off',
    message: 'Your phone is blocking Cumbre’s reminders and the rest alert. Allow notifications in its settings.',
    action: 'Open phone settings',
  },
  offer: {
    title: 'Remind me on training days',
    subtitle: 'At a time you choose',
  },
};
