import { MUSCLES } from '@/domain/exercise';
import { BODY_MAP_PATHS } from './bodyMapPaths.gen';

it('draws every muscle of the catalog on the front or the back', () => {
  const actual = Object.keys({ ...BODY_MAP_PATHS.front.muscles, ...BODY_MAP_PATHS.back.muscles });

  expect(actual).toEqual(expect.arrayContaining([...MUSCLES]));
});
