import type { TFunction } from 'i18next';
import type { AdjustmentExplanation, BodyArea } from '@/api/schema.gen';
import { TrainingText } from '@/features/training/trainingText';
import type { Formatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';

export interface AdjustmentWording {
  title: string;
  /** One short line, for a row. */
  summary: string;
  /** The cause and the effect, in full sentences. */
  explanation: string;
  /** Before and after, most important first. */
  chips: string[];
}

export interface WordingContext {
  t: TFunction<['adjustments', 'training']>;
  format: Formatter;
  training: TrainingText;
}

/** The member of the explanation union that has `Code`. A member can have several codes. */
export type Explanation<Code, Member = AdjustmentExplanation> = Member extends { code: infer Codes }
  ? Code extends Codes
    ? Member
    : never
  : never;

export function createWordingContext(format: Formatter): WordingContext {
  return {
    t: i18n.getFixedT(format.language, ['adjustments', 'training']),
    format,
    training: new TrainingText(format),
  };
}

export function joinSentences(...sentences: readonly (string | false | null | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}

export function formatAreas(areas: readonly BodyArea[], { t, format }: WordingContext): string {
  return format.list(areas.map((area) => t(`training:bodyArea.${area}`).toLowerCase()));
}
