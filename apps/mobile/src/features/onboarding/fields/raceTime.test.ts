import { Formatter } from '@/i18n/formatter';

import { createRaceTimeSchema, parseRaceTime, toRaceTimeValues } from './raceTime';

const SCHEMA = createRaceTimeSchema(new Formatter('en', 'metric'), '10k');

describe('race time', () => {
  it('reads 95 minutes as 1:35:00', () => {
    const actual = toRaceTimeValues(parseRaceTime({ hours: '', minutes: '95', seconds: '' }));

    expect(actual).toEqual({ hours: '1', minutes: '35', seconds: '0' });
  });

  it.each([
    ['minutes typed as hours', { hours: '52', minutes: '30', seconds: '' }],
    ['text', { hours: '', minutes: 'abc', seconds: '' }],
    ['a negative part', { hours: '1', minutes: '-5', seconds: '' }],
  ])('refuses %s and names the possible range', (_name, time) => {
    const actual = SCHEMA.safeParse(time).error?.issues[0]?.message;

    expect(actual).toMatch(/from 24\smin to 2\sh 30\smin/);
  });
});
