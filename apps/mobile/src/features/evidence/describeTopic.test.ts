import { evidenceTopicValues } from '@/api/schema.gen';
import { Formatter } from '@/i18n/formatter';
import { RAW_TEXT_PATTERN } from '@/testing/wordingDefects';
import { describeTopic } from './describeTopic';

it.each(['en', 'es'])('fills every figure of every topic in %s', (language) => {
  const format = new Formatter(language, 'metric');

  const actual = evidenceTopicValues.flatMap((topic) => Object.values(describeTopic(topic, format)));

  expect(actual.filter((text) => RAW_TEXT_PATTERN.test(text))).toEqual([]);
});
