export const evidence = {
  title: 'Evidence',
  heading: 'How your plan adapts',
  introduction: 'Every rule, what it rests on, and where the research runs out.',
  group: { adaptation: 'Adjustments', planning: 'Planning', nutrition: 'Food and health' },
  strength: { strong: 'Strong', moderate: 'Moderate', weak: 'Weak' },
  strengthLabel: { strong: 'Evidence: strong', moderate: 'Evidence: moderate', weak: 'Evidence: weak' },
  rule: 'The rule',
  research: 'What the research says',
  limits: 'Where it is weak',
  sources: 'Sources',
  sourceCount_one: '{{count}} source',
  sourceCount_other: '{{count}} sources',
  allTopics: 'See all the evidence',
  openError: 'The link couldn’t be opened.',
  method:
    'The ratings are our own judgment, mostly from each paper’s abstract. Cumbre is not a medical device and does not diagnose.',
  topic: {
    periodization: {
      title: 'Training in phases',
      rule: 'The plan is counted backward from your goal date: base, build, peak and taper, at {{basePercent}}%, {{buildPercent}}%, {{peakPercent}}% and {{taperPercent}}% of the base volume.',
      research: 'Planned phases build more strength than training that never changes.',
      limits: 'The benefit for muscle size is unclear, and the length and volume of each phase are our own choice.',
    },
    taper: {
      title: 'Tapering',
      rule: 'The last week or two keep {{taperPercent}}% of the base volume, so that you arrive fresh.',
      research: 'Less volume at the same intensity before an event reliably helps endurance athletes.',
      limits:
        'Our cut is at the gentle end of what was studied, and there is little research on tapering for strength.',
    },
    volume: {
      title: 'Weekly sets',
      rule: 'Each muscle gets a weekly range of sets for your goal and experience. A swap keeps the sets on the same muscle.',
      research: 'More weekly sets bring more muscle and strength, with less return from each extra set.',
      limits: 'These are averages over short studies. The best amount for you can differ.',
    },
    volume_down: {
      title: 'Lighter week after maximum efforts',
      rule: 'Two sessions in a row at effort {{maxEffort}} or more cut the next week’s sets and running time by {{volumeCutPercent}}%, rounded down.',
      research: 'Your own ratings track training load and fatigue well.',
      limits: 'The {{volumeCutPercent}}% is coaching practice: we know of no trial of that number.',
    },
    load_progression: {
      title: 'Load progression',
      rule: 'Hit every target and the load rises {{risePercent}}%, or you add a rep where that step is too small. Miss on every set and it drops {{dropPercent}}%. Otherwise it stays, unless a full week without pain or too much effort earns the rise.',
      research: 'Small increases once you reach your reps are the standard advice.',
      limits: 'That advice waits until you beat the target, and the {{dropPercent}}% drop is our own choice.',
    },
    pain: {
      title: 'Training around pain',
      rule: 'Pain of {{painThreshold}} or more replaces the exercises that load that area for {{restrictionDayCount}} days. If it reaches {{severePain}}, or returns within {{recurrenceDayCount}} days, we suggest seeing a professional.',
      research: 'Staying active while watching pain works about as well as resting.',
      limits:
        'The studies were of diagnosed conditions under supervision. The threshold and the number of days are our own cautious choice.',
    },
    readiness: {
      title: 'Daily readiness',
      rule: 'Sleep, HRV, resting pulse and energy make a score out of 100. From {{lowReadiness}} to {{reducedReadiness}} the session is {{readinessCutPercent}}% lighter, and below {{lowReadiness}} a short routine replaces it.',
      research: 'Short sleep lowers performance, and small trials favour easing off on days of low HRV.',
      limits: 'Pooled results for HRV are not conclusive. The weights, the bands and the cut are our own choice.',
    },
    minimal_dose: {
      title: 'Emergency routine',
      rule: 'When the session isn’t possible, {{minRoutineMinutes}} to {{maxRoutineMinutes}} minutes without equipment keep the habit going.',
      research: 'A small amount of training maintains fitness for a long time.',
      limits: 'The studies kept the intensity high, which is harder without equipment.',
    },
    running_progression: {
      title: 'Building up running',
      rule: 'Most running is easy, and a week is at most {{runningCapPercent}}% of your biggest recent one.',
      research: 'Good runners keep most sessions easy, and sudden jumps in a single run go with more injuries.',
      limits: 'The weekly limit is tradition: it did not prevent injuries when it was tested.',
    },
    race_prediction: {
      title: 'Paces and race time',
      rule: 'Your paces and predicted time are scaled from a recent result with Riegel’s formula.',
      research: 'The formula predicts well up to the half marathon.',
      limits: 'For a marathon it is often too optimistic.',
    },
    detraining: {
      title: 'Returning from a break',
      rule: 'After {{shortBreakDayCount}} days off, the first week back keeps {{shortBreakVolumePercent}}% of its volume and loads drop {{shortBreakDropPercent}}%. After {{longBreakDayCount}} days, it is {{longBreakVolumePercent}}% and {{longBreakDropPercent}}%.',
      research: 'A short break costs little, and a little training keeps what you have built.',
      limits: 'These studies did not test how to come back. The figures are coaching practice.',
    },
    protein: {
      title: 'Protein',
      rule: 'Your target is {{defaultProtein}} g per kg a day, or {{fatLossProtein}} while losing fat, and never under {{minProtein}}.',
      research: 'This range covers what nearly everyone needs to build or keep muscle.',
      limits: 'The higher figure for fat loss rests on a few studies of lean athletes.',
    },
    energy: {
      title: 'Daily energy',
      rule: 'Your resting energy is multiplied by an activity factor, then cut {{deficitPercent}}% to lose fat or raised {{surplusPercent}}% to gain muscle.',
      research: 'The equation is well tested, and a moderate deficit protects muscle better than a harsh one.',
      limits: 'It is an estimate that can be well off for one person, and the surplus rests on expert opinion.',
    },
    supplements: {
      title: 'Supplements',
      rule: 'Your plan needs no supplement. Food and sleep come first.',
      research: 'Creatine and caffeine are among the few with good evidence.',
      limits:
        'Most others are unproven, and products can be contaminated. Ask a professional first if you are under 18, pregnant, ill or on medication.',
    },
    verdict: {
      title: 'Food verdicts',
      rule: 'An allergen or a clash with your diet means avoid. A serving that takes much of your remaining energy, or has very little protein while you gain muscle, is okay. The rest is good.',
      research: 'The allergens are those that labels must declare by law.',
      limits: 'The line between good and okay is our own choice. Product data can be wrong, so always read the label.',
    },
    health_norms: {
      title: 'Health target ranges',
      rule: 'Target ranges come from reference values for your age and sex, and from your own recent days.',
      research: 'The references are large population studies and expert panels.',
      limits: 'A wearable is not a laboratory, and HRV varies widely between people. Trust your trend most.',
    },
  },
};
