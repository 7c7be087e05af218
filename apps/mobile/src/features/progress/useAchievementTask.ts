import { useEffect } from 'react';
import { buffer, concatMap, debounceTime, filter, share, startWith } from 'rxjs';
import type { DatabaseChange } from '@/database';
import { useCommandContext } from '@/providers/DatabaseProvider';
import { useServices } from '@/services/services';
import { ACHIEVEMENT_ENTITY_TYPES, recordAchievements } from './achievements';

/** Lets the screen that saved a record read the database first, and merges a burst of saves into one run. */
const DEBOUNCE_MILLISECONDS = 400;

/** Awards badges and levels after the records that earn them are saved. */
export function useAchievementTask(): void {
  const context = useCommandContext();
  const { crashReporter } = useServices();
  useEffect(() => {
    const changes$ = context.database.changes$.pipe(
      filter(({ entityTypes }) => ACHIEVEMENT_ENTITY_TYPES.some((entityType) => entityTypes.has(entityType))),
      share(),
    );
    const subscription = changes$
      .pipe(
        buffer(changes$.pipe(debounceTime(DEBOUNCE_MILLISECONDS))),
        // An empty first batch records this phone's starting level.
        startWith<DatabaseChange[]>([]),
        concatMap((changes) =>
          recordAchievements(context, {
            entityTypes: new Set(changes.flatMap(({ entityTypes }) => [...entityTypes])),
            hasSavedRows: changes.some(({ origin }) => origin === 'local'),
            hasPulledRows: changes.some(({ origin }) => origin === 'remote'),
          }).catch(crashReporter.reportError),
        ),
      )
      .subscribe();
    return () => subscription.unsubscribe();
  }, [context, crashReporter]);
}
