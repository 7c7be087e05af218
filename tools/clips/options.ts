import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { EXERCISES, getExercise } from '@/catalog/exercises';
import type { Exercise } from '@/domain/exercise';

export const APP_DIRECTORY = join(import.meta.dirname, '../../apps/mobile');

interface Options {
  meshDirectory: string;
  outlinesPath: string;
  /** The exercises named on the command line, or the whole catalog. */
  exercises: readonly Exercise[];
}

export function parseOptions(): Options {
  const { values, positionals } = parseArgs({
    options: { mesh: { type: 'string' }, outlines: { type: 'string' } },
    allowPositionals: true,
  });
  if (!values.mesh || !values.outlines) {
    throw new Error('--mesh <directory> and --outlines <file> are required; see docs/exercise-clips.md');
  }
  return {
    meshDirectory: values.mesh,
    outlinesPath: values.outlines,
    exercises: positionals.length > 0 ? positionals.map((id) => getExercise(id)) : EXERCISES,
  };
}
