export type Language = 'en' | 'es';

/** Catalog text in every supported language. */
export type LocalizedText = Readonly<Record<Language, string>>;
