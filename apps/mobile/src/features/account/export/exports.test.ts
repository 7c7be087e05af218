import Papa from 'papaparse';
import type { UnitSystem } from '@/api/schema.gen';
import type { Language } from '@/domain/localizedText';
import { deleteCheckIn, deleteSet, logSet, startSession } from '@/features/training/commands';
import { Formatter } from '@/i18n/formatter';
import type { SharedFile } from '@/services/fileSharing/fileSharing';
import type { TestContext } from '@/testing/createTestContext';
import { createFixedPlan, findSession, performNext } from '@/testing/fixedPlan';
import { buildAdjustmentsExport } from './adjustmentsExport';
import { buildCsvFile } from './exportFile';
import { buildJsonExport } from './jsonExport';
import { buildSetsExport } from './setsExport';

function toExportContext(context: TestContext, language: Language = 'en', units: UnitSystem = 'metric') {
  return { ...context, format: new Formatter(language, units), email: 'athlete@example.com' };
}

function parseCsv({ text }: SharedFile) {
  return Papa.parse<Record<string, string>>(text, { header: true, delimiter: ',' }).data;
}

async function startFirstSession() {
  const context = await createFixedPlan();
  const { sessionId } = await startSession(context, (await findSession(context, '2027-01-04')).id);
  const logSquat = (fields: object) =>
    logSet(context, {
      sessionId,
      exerciseId: 'back_squat',
      setIndex: 0,
      reps: 8,
      load: { value: 60, unit: 'kg' },
      ...fields,
    });
  return { context, logSquat };
}

describe('buildCsvFile', () => {
  const exportValue = (value: string | number) =>
    parseCsv(buildCsvFile('test.csv', [value], { value: (row) => row }))[0].value;

  it.each(['=SUM(A1)', '+1', '-1+2', '@A1', '=1+\n2'])('keeps %j as text in a spreadsheet', (text) => {
    expect(exportValue(text)).toBe(`'${text}`);
  });

  it('keeps a negative number a number', () => {
    expect(exportValue(-2.5)).toBe('-2.5');
  });

  it('keeps commas, quotes, accents and line breaks in one cell', () => {
    const expected = 'Jalón, "ancho"\r\nlento';

    expect(exportValue(expected)).toBe(expected);
  });
});

describe('buildSetsExport', () => {
  it('writes a set in the user’s language and unit', async () => {
    const { context, logSquat } = await startFirstSession();
    await logSquat({});

    const actual = parseCsv(await buildSetsExport(toExportContext(context, 'es', 'imperial')));

    expect(actual).toMatchObject([
      {
        date: '2027-01-04',
        exercise: expect.stringMatching(/^Sentadilla/),
        set: '1',
        reps: '8',
        load: '132.3',
        load_unit: 'lb',
      },
    ]);
  });

  it('orders a session as prescribed, with warm-ups first', async () => {
    const { context, logSquat } = await startFirstSession();
    await logSquat({ exerciseId: 'bench_press', reps: 4 });
    await logSquat({ setIndex: 1, reps: 3 });
    await logSquat({ reps: 2 });
    await logSquat({ isWarmUp: true, reps: 1 });

    const actual = parseCsv(await buildSetsExport(toExportContext(context)));

    expect(actual.map(({ reps }) => reps)).toEqual(['1', '2', '3', '4']);
  });

  it('leaves out skipped and deleted sets', async () => {
    const { context, logSquat } = await startFirstSession();
    await logSquat({ isSkipped: true, reps: undefined, load: undefined });
    await deleteSet(context, (await logSquat({ setIndex: 1 })).id);

    expect(parseCsv(await buildSetsExport(toExportContext(context)))).toEqual([]);
  });
});

describe('buildAdjustmentsExport', () => {
  it('words a cut, and marks it as replaced once it is reversed', async () => {
    const context = await createFixedPlan();
    await performNext(context, 9, 9);
    context.clock.advance(60_000);
    await deleteCheckIn(context, (await findSession(context, '2027-01-05')).id);

    const lines = parseCsv(await buildAdjustmentsExport(toExportContext(context)));

    expect(lines.filter(({ rule }) => rule === 'volume_down')).toMatchObject([
      { week: '2', revision: '1', is_latest_revision: 'false', title: 'Week 2 is 20% lighter' },
      { week: '2', revision: '2', is_latest_revision: 'true' },
    ]);
  });
});

describe('buildJsonExport', () => {
  it('holds the rows of every entity type in use', async () => {
    const context = await createFixedPlan();
    await performNext(context, 7);

    const { records } = JSON.parse((await buildJsonExport(toExportContext(context))).text);

    expect(Object.keys(records).sort()).toEqual([
      'adjustment',
      'bodyWeight',
      'checkIn',
      'goal',
      'loggedSet',
      'planBaseline',
      'sessionLog',
      'setting',
    ]);
    expect(records.loggedSet).toHaveLength(15);
  });
});
