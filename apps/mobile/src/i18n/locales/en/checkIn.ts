export const checkIn = {
  title: 'Check-in',
  question: 'How did it go?',
  save: 'Save check-in',
  effort: {
    label: 'Effort',
    scale: [
      'Very easy',
      'Easy',
      'Easy',
      'Moderate',
      'Moderate',
      'Challenging',
      'Hard',
      'Very hard',
      'Near my limit',
      'All I had',
    ],
  },
  pain: {
    label: 'Pain',
    scale: ['No pain', 'Slight', 'Mild', 'Moderate', 'Moderate', 'Strong', 'Strong', 'Severe', 'Severe', 'Unbearable'],
  },
  energy: {
    label: 'Energy',
    scale: ['Drained', 'Very low', 'Low', 'A bit low', 'Okay', 'Okay', 'Good', 'Good', 'Great', 'Full of energy'],
  },
  sleep: {
    label: 'Sleep quality',
    scale: ['Awful', 'Very poor', 'Poor', 'Restless', 'Okay', 'Okay', 'Good', 'Good', 'Great', 'Excellent'],
  },
  painAreas: 'Where does it hurt?',
  painAreaHint: 'Choose where it hurts to rest that area for {{dayCount}} days.',
  delete: {
    action: 'Delete check-in',
    title: 'Delete this check-in?',
    message: 'Your sets stay. Changes that this check-in caused are undone in sessions you haven’t started.',
  },
  result: {
    changed: 'Your plan has changed',
    unchanged: 'Saved',
    unchangedMessage: 'Your plan stays as it is.',
    maxEffortTitle: 'That was close to your limit',
    maxEffortMessage:
      'If your next session is also a {{threshold}} or more, the week after it will be {{percent}}% lighter.',
    openLog: 'Open the adjustment log',
  },
  report: {
    title: 'Report pain',
    question: 'What hurts?',
    rule: 'At {{threshold}} or more, exercises that load the area are replaced for {{dayCount}} days.',
    missingArea: 'Choose where it hurts.',
    save: 'Save report',
    disclaimer: 'Cumbre doesn’t diagnose. If the pain is sudden, severe or keeps coming back, see a professional.',
  },
};
