import type { HealthNorms } from '@/domain/health/targetRange';

/** Published ranges by age and sex. Each table names its source in the evidence catalog. */
export const HEALTH_NORMS: HealthNorms = {
  // hirshkowitz_2015: recommended minutes.
  sleepMinutes: [
    { minAge: 14, minimum: 480, maximum: 600 },
    { minAge: 18, minimum: 420, maximum: 540 },
    { minAge: 26, minimum: 420, maximum: 540 },
    { minAge: 65, minimum: 420, maximum: 480 },
  ],
  // ostchega_2011: 5th to 75th percentile of seated pulse. The range leans low because wearables read lower (quer_2020).
  restingHeartRate: {
    female: [
      { minAge: 16, minimum: 58, maximum: 85 },
      { minAge: 20, minimum: 57, maximum: 82 },
      { minAge: 40, minimum: 56, maximum: 79 },
      { minAge: 60, minimum: 56, maximum: 78 },
      { minAge: 80, minimum: 56, maximum: 77 },
    ],
    male: [
      { minAge: 16, minimum: 52, maximum: 78 },
      { minAge: 20, minimum: 52, maximum: 76 },
      { minAge: 40, minimum: 52, maximum: 77 },
      { minAge: 60, minimum: 50, maximum: 75 },
      { minAge: 80, minimum: 51, maximum: 78 },
    ],
  },
  // kaminsky_2015: 50th to 90th percentile of treadmill tests, in mL/kg/min.
  vo2max: {
    female: [
      { minAge: 20, minimum: 37.6, maximum: 51.3 },
      { minAge: 30, minimum: 30.2, maximum: 41.4 },
      { minAge: 40, minimum: 26.7, maximum: 38.4 },
      { minAge: 50, minimum: 23.4, maximum: 32 },
      { minAge: 60, minimum: 20, maximum: 27 },
      { minAge: 70, minimum: 18.3, maximum: 23.1 },
    ],
    male: [
      { minAge: 20, minimum: 48, maximum: 61.8 },
      { minAge: 30, minimum: 42.4, maximum: 56.5 },
      { minAge: 40, minimum: 37.8, maximum: 52.1 },
      { minAge: 50, minimum: 32.6, maximum: 45.6 },
      { minAge: 60, minimum: 28.2, maximum: 40.3 },
      { minAge: 70, minimum: 24.4, maximum: 36.6 },
    ],
  },
  // voss_2015: the mean plus or minus one standard deviation of five-minute ECG recordings, in ms.
  hrv: {
    sdnn: {
      female: [
        { minAge: 25, minimum: 29.7, maximum: 67.7 },
        { minAge: 35, minimum: 24.9, maximum: 65.9 },
        { minAge: 45, minimum: 23.1, maximum: 50.7 },
        { minAge: 55, minimum: 18.2, maximum: 43 },
        { minAge: 65, minimum: 16, maximum: 39.6 },
      ],
      male: [
        { minAge: 25, minimum: 29.1, maximum: 70.9 },
        { minAge: 35, minimum: 27.8, maximum: 61.4 },
        { minAge: 45, minimum: 22.2, maximum: 51.4 },
        { minAge: 55, minimum: 18.1, maximum: 47.5 },
        { minAge: 65, minimum: 16.4, maximum: 42.8 },
      ],
    },
    rmssd: {
      female: [
        { minAge: 25, minimum: 20.1, maximum: 65.7 },
        { minAge: 35, minimum: 16.9, maximum: 53.9 },
        { minAge: 45, minimum: 12.7, maximum: 39.9 },
        { minAge: 55, minimum: 9.5, maximum: 33.3 },
        { minAge: 65, minimum: 7.3, maximum: 30.9 },
      ],
      male: [
        { minAge: 25, minimum: 19.8, maximum: 59.6 },
        { minAge: 35, minimum: 15.5, maximum: 48.5 },
        { minAge: 45, minimum: 12.1, maximum: 33.9 },
        { minAge: 55, minimum: 8.8, maximum: 31 },
        { minAge: 65, minimum: 8.4, maximum: 29.8 },
      ],
    },
  },
};
