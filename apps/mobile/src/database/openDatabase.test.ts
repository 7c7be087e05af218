import { createTestContext } from '@/testing/createTestContext';
import { openNodeConnection } from '@/testing/openNodeConnection';

const weight = { value: 72.5, unit: 'kg' };
const row = { id: 'a', date: '2027-01-04', weight };
const saveRow = (database, fields) =>
  database.runTransaction((transaction) => transaction.saveRecord('bodyWeight', fields));

describe('saving a record', () => {
  it('stamps the time and the device', async () => {
    const { database, clock } = await createTestContext({ deviceId: 'phone' });

    await saveRow(database, row);

    const expected = { ...row, updatedAt: clock.getNow().toISOString(), deletedAt: null, deviceId: 'phone' };
    expect(await database.getRecord('bodyWeight', 'a')).toEqual(expected);
  });

  it('queues the row in the outbox', async () => {
    const connection = openNodeConnection();
    const { database } = await createTestContext({ connection });

    await saveRow(database, row);

    expect(await connection.execute('SELECT entity_type, id FROM outbox', [])).toEqual([['bodyWeight', 'a']]);
  });

  it('gives an edit a later updatedAt when the clock has moved backward', async () => {
    const { database, clock } = await createTestContext();
    const first = await saveRow(database, row);
    clock.advance(-60_000);

    const second = await saveRow(database, { ...row, weight: { value: 73, unit: 'kg' } });

    expect(Date.parse(second.updatedAt)).toBe(Date.parse(first.updatedAt) + 1);
  });

  it('writes nothing when the fields are unchanged', async () => {
    const { database, clock } = await createTestContext();
    const expected = await saveRow(database, row);
    clock.advance(60_000);

    expect(await saveRow(database, row)).toEqual(expected);
  });

  it('restores a deleted row', async () => {
    const { database } = await createTestContext();
    await saveRow(database, row);
    await database.runTransaction((transaction) => transaction.deleteRecord('bodyWeight', 'a'));

    await saveRow(database, row);

    expect(await database.listRecords('bodyWeight')).toHaveLength(1);
  });
});

describe('listing records', () => {
  it('returns a tombstone only on request', async () => {
    const { database } = await createTestContext();
    await saveRow(database, row);
    await database.runTransaction((transaction) => transaction.deleteRecord('bodyWeight', 'a'));

    expect(await database.listRecords('bodyWeight')).toEqual([]);
    expect(await database.listRecords('bodyWeight', { includeDeleted: true })).toHaveLength(1);
  });

  it.each([[undefined], ['goal']])('includes both date bounds with goalId %s', async (goalId) => {
    const { database } = await createTestContext();
    for (const day of [1, 2, 3, 4]) await saveRow(database, { id: `${day}`, goalId, date: `2027-01-0${day}`, weight });

    const actual = await database.listRecords('bodyWeight', { goalId, fromDate: '2027-01-02', toDate: '2027-01-03' });

    expect(actual.map(({ id }) => id).sort()).toEqual(['2', '3']);
  });
});

describe('filtering by a field', () => {
  const poundRow = { ...row, id: 'b', weight: { value: 160, unit: 'lb' } };

  it('lists the rows with the value at a nested path', async () => {
    const { database } = await createTestContext();
    await saveRow(database, row);
    await saveRow(database, poundRow);

    const actual = await database.listRecords('bodyWeight', { field: { path: 'weight.unit', value: 'lb' } });

    expect(actual).toMatchObject([poundRow]);
  });

  it('leaves out a row whose field is null', async () => {
    const { database } = await createTestContext();
    await saveRow(database, row);

    expect(await database.listRecords('bodyWeight', { field: { path: 'deletedAt' } })).toEqual([]);
  });
});

describe('counting records', () => {
  it('leaves out deleted rows', async () => {
    const { database } = await createTestContext();
    await saveRow(database, row);
    await saveRow(database, { ...row, id: 'b' });
    await database.runTransaction((transaction) => transaction.deleteRecord('bodyWeight', 'a'));

    expect(await database.countRecords('bodyWeight')).toBe(1);
  });
});

describe('a transaction', () => {
  it('leaves no row, in SQLite or in the cache, when it throws', async () => {
    const { database } = await createTestContext();
    await database.listRecords('bodyWeight', { goalId: 'goal' });

    const attempt = database.runTransaction(async (transaction) => {
      await transaction.saveRecord('bodyWeight', { ...row, goalId: 'goal' });
      throw new Error('write failed');
    });

    await expect(attempt).rejects.toThrow('write failed');
    expect(await database.listRecords('bodyWeight', { goalId: 'goal' })).toEqual([]);
  });

  it('reports the entity types that it changed', async () => {
    const { database } = await createTestContext();
    const actual = [];
    database.changes$.subscribe((change) => actual.push([...change.entityTypes]));

    await saveRow(database, row);

    expect(actual).toEqual([['bodyWeight']]);
  });
});

it('keeps its rows when it is opened again', async () => {
  const connection = openNodeConnection();
  await saveRow((await createTestContext({ connection })).database, row);

  const { database } = await createTestContext({ connection });

  expect(await database.getRecord('bodyWeight', 'a')).toMatchObject(row);
});
