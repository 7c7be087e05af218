/** The products of apps/server/dev/products.jsonl, and one valid code that is not among them. */
export const SAMPLE_BARCODES = {
  peanutBar: '2000000000015',
  yogurt: '2000000000022',
  chocolateWithTraces: '2000000000039',
  untaggedPeanuts: '2000000000046',
  rice: '2000000000053',
  soda: '2000000000060',
  withoutNutrition: '2000000000077',
  unknown: '2000000000992',
} as const;
