// The extension is .tsx because only the jest-expo project can require() assets.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { EXERCISE_MEDIA } from './exerciseMedia.gen';
import { EXERCISES } from './exercises';

const ASSET_DIRECTORY = join(__dirname, '../../assets/exercises');
const MAX_TOTAL_CLIP_BYTES = 25_000_000;
const exerciseIds = EXERCISES.map(({ id }) => id);

function readAssets(extension) {
  return exerciseIds.map((id) => readFileSync(join(ASSET_DIRECTORY, `${id}.${extension}`)));
}

describe('exercise media', () => {
  it('registers every exercise', () => {
    expect(Object.keys(EXERCISE_MEDIA).sort()).toEqual([...exerciseIds].sort());
  });

  it('has a clip and a thumbnail for every exercise, and no other file', () => {
    const expected = exerciseIds.flatMap((id) => [`${id}.mp4`, `${id}.jpg`]);

    expect(readdirSync(ASSET_DIRECTORY).sort()).toEqual(expected.sort());
  });

  it.each(['mp4', 'jpg'])('shares no %s content between exercises', (extension) => {
    const digests = readAssets(extension).map((content) => createHash('sha256').update(content).digest('hex'));

    expect(new Set(digests).size).toBe(exerciseIds.length);
  });

  it('keeps all clips under 25 MB together', () => {
    const actual = readAssets('mp4').reduce((sum, content) => sum + content.length, 0);

    expect(actual).toBeLessThan(MAX_TOTAL_CLIP_BYTES);
  });
});
