import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { EXERCISES, getExercise } from '@/catalog/exercises';
import type { Exercise } from '@/domain/exercise';

export const APP_DIRECTORY = join(import.meta.dirname, '../../apps/mobile');

interface Options {
  meshDirectory: string;
  /** The exercises named on the command line, or the whole catalog. */
  exercises: readonly Exercise[];
}

export function parseOptions(): Options {
  const { values, positionals } = parseArgs({
    options: { mesh: { type: 'string' } },
    allowPositionals: true,
  });
  if (!values.mesh) {
    throw new Error('--mesh <directory> is required; see docs/exercise-clips.md');
  }
  return {
    meshDirectory: values.mesh,
    exercises: positionals.length > 0 ? positionals.map((id) => getExercise(id)) : EXERCISES,
  };
}
