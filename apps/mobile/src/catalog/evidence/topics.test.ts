import { EVIDENCE_SOURCES } from './sources';
import { EVIDENCE_TOPICS } from './topics';

it('cites every source in a topic', () => {
  const actual = new Set(Object.values(EVIDENCE_TOPICS).flatMap(({ sourceIds }) => sourceIds));

  expect(actual).toEqual(new Set(Object.keys(EVIDENCE_SOURCES)));
});

it('stores each DOI without a resolver prefix', () => {
  const dois = Object.values(EVIDENCE_SOURCES).flatMap(({ doi }) => doi ?? []);

  expect(dois.filter((doi) => !/^10\.\d{4,}\/[\w./-]+$/.test(doi))).toEqual([]);
});
