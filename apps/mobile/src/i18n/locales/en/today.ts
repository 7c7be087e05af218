export const today = {
  title: 'Today',
  scanFood: 'Scan food',
  settings: 'Settings',
  status: {
    asPlanned: 'As planned',
    adjusted: 'Adjusted',
    lowReadiness: 'Low readiness',
    inProgress: 'In progress',
    done: 'Done',
    paused: 'Paused',
    rest: 'Rest',
  },
  startSession: 'Start session',
  resumeSession: 'Resume session',
  emergencyRoutine: 'Emergency routine',
  viewSummary: 'See summary',
  shortcuts: 'Shortcuts',
  lowReadiness: {
    message:
      'Your readiness is below {{limit}}, so a short, easy routine takes the place of today’s session. It keeps your streak.',
    start: 'Start emergency routine',
    keep: 'Keep the planned session',
  },
  leftOpen: {
    finish: 'You started this on {{date}}. Finish it to move on: everything you logged is kept.',
    discard: 'You opened this on {{date}} and logged nothing. Put it back to see today’s plan.',
  },
  missed: {
    title: 'Missed on {{date}}',
    message: 'Do it today, or just carry on',
    severalTitle: '{{sessionCount}} sessions missed',
    severalMessage: 'Ill or away? Mark those days as a pause to keep your streak.',
  },
  finished: {
    message: 'Good work. Now eat well and rest.',
  },
  rest: {
    title: 'Rest day',
    scheduled: 'You get stronger as you recover. Rest days keep your streak.',
    skipped: 'You skipped today’s session. A short routine would keep your streak.',
    restriction: 'Today’s session would stress a sore area, so you rest instead.',
    beforeFirstSession: 'Your plan is ready. Wait for your first session, or start it now.',
    startEarly: 'Start it today',
  },
  next: 'Next: {{date}}',
  paused: {
    title: 'Paused until {{date}}',
    message: 'These days count as rest, and your streak is safe.',
    resume: 'Resume training today',
  },
  goal: {
    no_goal: {
      title: 'Choose your summit',
      message: 'Pick a goal and a date, and Cumbre builds your plan backward from it.',
      action: 'Set a goal',
    },
    goal_day: {
      title: 'Today is the day',
      message: 'The work is done. Enjoy it, then tell us how it went.',
      action: 'Record my result',
    },
    goal_passed: {
      title: 'How did it go?',
      message: 'Your goal date has passed. Record the result to see how far you came.',
      action: 'Record my result',
    },
    goal_finished: {
      title: 'Summit reached',
      message: 'Your next plan starts from the loads you have earned.',
      action: 'Set my next goal',
    },
    guidance: 'See today’s guidance',
    summary: 'See before and after',
  },
  checkIn: {
    title: 'How did your session feel?',
    subtitle: '{{session}} · 20 seconds · +{{xp}} XP',
  },
  reportPain: {
    title: 'Something hurts',
    subtitle: 'Swap the exercises that stress it',
  },
  pause: {
    title: 'Pause the plan',
    subtitle: 'For illness or travel',
  },
};
