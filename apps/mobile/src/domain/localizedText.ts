export type Language = 'en' | 'es';

/** Catalog text in every supported language. */
export type LocalizedText = Readonly<Record<Language, string>>;

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
