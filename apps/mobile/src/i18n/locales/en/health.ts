export const health = {
  title: 'Health',
  subtitle: 'Last 7 days',
  allMetrics: 'Health dashboard',
  allMetricsHint: 'Trends, target ranges and advice',
  otherMetrics: 'More metrics',
  providers: {
    apple_health: 'Apple Health',
    health_connect: 'Health Connect',
  },
  units: {
    bpm: 'bpm',
    milliseconds: 'ms',
    vo2max: 'mL/kg/min',
    kcal: 'kcal',
  },
  noData: 'No data',
  range: '{{minimum}} to {{maximum}}',
  readiness: {
    title: 'Readiness',
    label: 'Readiness {{score}} of 100. {{band}}',
    inputs: {
      sleep: 'Sleep',
      hrv: 'HRV',
      rhr: 'Resting pulse',
      energy: 'Energy',
    },
    sleepQuality: 'Sleep quality',
    rating: '{{value}} of 10',
    bands: {
      ready: 'Ready to train',
      reduced: 'Take it easier',
      low: 'Time to recover',
    },
    effects: {
      ready: 'Above {{upper}}, the day’s session stays as planned.',
      reduced: 'From {{lower}} to {{upper}}, the day’s session is {{cutPercent}}% lighter.',
      low: 'Below {{lower}}, a short, easy routine is offered in place of the day’s session.',
    },
    ratingsOnly: 'From your check-ins only',
    baseline: 'Baseline {{value}}',
    calculation: '{{points}} of 100 × {{weight}}% weight',
    missingTitle: 'Not counted today',
    missing: {
      no_data: 'no recent data.',
      no_baseline: 'needs {{count}} earlier days to compare with.',
    },
    missingNote: 'The other factors share their weight.',
    evidenceNote: 'The weights and limits are our own choice, and the evidence for them is weak.',
    evidenceLink: 'See the evidence',
    empty: {
      title: 'How are you today?',
      message: 'Two quick ratings give you a readiness score.',
    },
  },
  morningCheck: {
    title: 'Morning check',
    subtitle: 'Today’s session adapts to your answers.',
    open: 'Do the morning check',
    update: 'Rate how you feel now',
  },
  access: {
    not_granted: {
      title: 'Connect your health data',
      message: 'Add sleep and heart data from {{provider}}. Until then, readiness uses your check-ins only.',
      action: 'Connect',
    },
    no_data: {
      title: 'Connect your health data',
      message:
        'Nothing has arrived yet. Allow Cumbre to read your data in {{provider}}, and check that your watch is syncing. Until then, readiness uses your check-ins only.',
      action: 'Open {{provider}}',
    },
    update_required: {
      title: 'Install or update {{provider}}',
      message: 'Cumbre needs its latest version. Until then, readiness uses your check-ins only.',
      action: 'Open the store',
    },
    unavailable: {
      title: '{{provider}} isn’t available',
      message: 'This device can’t share health data, so readiness uses your check-ins only.',
    },
    importError: 'We couldn’t read all your health data just now.',
  },
  edit: {
    open: 'Edit metrics',
    title: 'Your metrics',
    subtitle: 'Choose 1 to 6 cards and their order, here and on Today.',
    moveUp: 'Move {{name}} up',
    moveDown: 'Move {{name}} down',
    required: 'Choose at least one metric.',
  },
  detail: {
    period: 'Period',
    dayCount: '{{count}} days',
    chartLabel: '{{name}} over the last {{count}} days',
    emptyChart: 'No readings in these days.',
    adviceTitle: 'For today',
    rangeTitle: 'Your target range',
    aboutTitle: 'What it means',
    basis: {
      baseline: 'Your 7-day average ± {{percent}}%',
      population: 'For your age and sex',
      age: 'Recommended for your age',
    },
    noRange: 'Your range appears after {{count}} days of data.',
    status: {
      below: 'Below range',
      within: 'In range',
      above: 'Above range',
      elevated: 'Higher than usual',
    },
    advice: {
      no_data: 'There is no reading for today yet. Go by how you feel, and check that your watch has synced.',
      no_range: 'We’re still learning what is usual for you. Follow your plan for now.',
      elevated:
        'Your pulse is clearly above your usual. Short sleep, stress, alcohol or hard training can do that. Drink water and keep today’s effort comfortable.',
    },
    disclaimer:
      'Cumbre is not a medical device and does not diagnose. If a value worries you, talk to a health professional.',
  },
  metrics: {
    sleep_min: {
      name: 'Sleep',
      about:
        'The time you were asleep, without time awake in bed. A night counts on the day you wake up. Sleep is when your body repairs itself after training, and it weighs most in your readiness.',
      source: 'From the National Sleep Foundation’s recommendations (Hirshkowitz 2015).',
      below: 'You slept less than recommended. Warm up well, don’t chase records and aim for an earlier night.',
      within: 'You slept enough to recover well. Keep the same bedtime tonight.',
      above: 'A long night often follows hard days. Get some daylight and ease into your training.',
    },
    rhr: {
      name: 'Resting pulse',
      about:
        'How often your heart beats in a minute of complete rest. It tends to fall as you get fitter, and rises for a day or two when you are tired. The change from your own average says more than the number.',
      source: 'The 5th to 75th percentile of seated adults in the US (Ostchega 2011). Watches tend to read lower.',
      below:
        'A low pulse is common in people who train. If you feel well, follow your plan. If you feel dizzy or faint, stop and ask a professional.',
      within: 'Your pulse is in its range. Follow your plan.',
      above:
        'Your pulse is above most people’s of your age. Easy cardio and regular sleep tend to lower it. If it stays high, mention it to a professional.',
    },
    hrv: {
      name: 'HRV',
      about:
        'Heart rate variability is how much the time between your heartbeats varies. Higher than your usual suggests that you have recovered; lower suggests strain. It differs a lot between people, so compare it with your own average.',
      source:
        'The figures by age come from five-minute ECG recordings (Voss 2015), not from watches, so your own average comes first.',
      below: 'Your HRV is low, so your body may still be recovering. Keep the effort moderate and make time for sleep.',
      within: 'Your HRV is where it should be. Follow your plan.',
      above: 'Your HRV is high, which usually means good recovery. Enjoy your training; there is no need to add more.',
    },
    vo2max: {
      name: 'VO₂ max',
      about:
        'The most oxygen your body can use during hard exercise, and so a measure of endurance. Your watch estimates it from outdoor walks and runs. It changes over weeks, not days.',
      source: 'The 50th to 90th percentile of treadmill tests in the US (Kaminsky 2015).',
      below: 'There is room to grow. Regular easy cardio, even a brisk walk today, raises it over the weeks.',
      within: 'Your endurance is in the upper half for your age. Keep up your regular cardio.',
      above: 'Your endurance is excellent for your age. Keep your easy days easy to hold on to it.',
    },
    distance_m: {
      name: 'Distance',
      about:
        'How far you moved during the day, in and outside training. A walk that both your phone and your watch recorded counts once.',
      source: 'We have no published range by age and sex for this, so it comes from your own week.',
      below: 'So far you have moved less than on a usual day. A short walk helps recovery.',
      within: 'You have moved about as much as usual. There is no need to add more.',
      above: 'You have moved more than usual, so your legs may feel it. Eat and drink enough.',
    },
    active_kcal: {
      name: 'Active energy',
      about:
        'The calories you burned by moving, on top of what your body uses at rest. Watches estimate it roughly, so follow the trend. Your meal targets already allow for training.',
      source: 'We have no published range by age and sex for this, so it comes from your own week.',
      below: 'It has been a quiet day so far, which is fine early on or on a rest day. Stand up and move now and then.',
      within: 'This is a usual day for you. Follow your meal plan.',
      above: 'This is a more active day than usual. Drink water and don’t skip a meal.',
    },
  },
};
