const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

/** Parses a typed number with a point or a comma as its decimal separator. Returns null for anything else. */
export function parseDecimal(text: string): number | null {
  const trimmed = text.trim();
  return DECIMAL_PATTERN.test(trimmed) ? Number(trimmed.replace(',', '.')) : null;
}
