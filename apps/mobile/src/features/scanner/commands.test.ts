import { ApiError } from '@/api/ApiError';
import type { DishCandidate, Product, ProductLabel } from '@/api/schema.gen';
import { toQueryContext } from '@/database';
import { createRandomId } from '@/domain/recordId';
import { writeAllergies } from '@/features/profile/commands';
import { createTestContext, type TestContext } from '@/testing/createTestContext';
import { createTestPlan } from '@/testing/trainingDriver';
import { deleteScan, logScan, queuePhoto, refreshScan, restoreScan, saveLabel, scanBarcode } from './commands';
import { loadJpegBase64, loadPhoto, loadPhotos } from './photos';
import { loadProduct, refreshStaleProducts, uploadQueuedLabels } from './products';
import { loadScanView } from './queries';
import { recognizePhotos } from './recognizePhotos';

const BARCODE = '2000000000015';
const LABEL: ProductLabel = {
  name: 'Oat bar',
  per100: { kcal: 400, proteinG: 10, carbsG: 60, fatG: 13 },
  servingG: 30,
  allergens: [],
  hasAllergenData: true,
};
const PRODUCT: Product = { ...LABEL, barcode: BARCODE, source: 'shared' };
const PAELLA: DishCandidate = {
  label: 'Paella',
  labelEs: 'Paella',
  confidence: 0.9,
  kcalPerServing: 600,
  servingG: 150,
  per100: LABEL.per100,
  allergens: [],
  strictestDiet: 'omnivore',
};

let context: TestContext;

/** Returns a client that gives `answers` in order. A string is the code of a failure. */
function createApi(...answers) {
  const send = jest.fn(async () => {
    const answer = answers.shift() ?? 'offline';
    if (typeof answer === 'string') throw new ApiError(answer);
    return answer;
  });
  return { send, sendPublic: send };
}

function scan(api) {
  return scanBarcode(context, api, { scanId: createRandomId(), barcode: BARCODE });
}

beforeEach(async () => {
  context = await createTestContext();
  await createTestPlan(context);
  await context.database.runTransaction((transaction) => writeAllergies(transaction, ['peanuts']));
});

describe('barcodes', () => {
  it('stores the verdict with its reasons', async () => {
    await scan(createApi({ ...PRODUCT, allergens: ['peanuts'] }));

    const [actual] = await context.database.listRecords('scanResult');

    expect(actual).toMatchObject({ mode: 'barcode', label: 'Oat bar', verdict: 'avoid', macros: { kcal: 120 } });
    expect(actual.reasons[0]).toEqual({ code: 'contains_allergen', allergen: 'peanuts' });
  });

  it('finds a scanned product again without a request', async () => {
    await scan(createApi(PRODUCT));
    const api = createApi();

    expect((await scan(api))?.verdict).toBe('good');
    expect(api.send).not.toHaveBeenCalled();
  });

  it('stores nothing for an unknown product', async () => {
    expect(await scan(createApi('not_found'))).toBeNull();
    expect(await context.database.listRecords('scanResult')).toEqual([]);
  });

  it('judges a scan again when a refresh brings a new allergen', async () => {
    const { id } = await scan(createApi(PRODUCT));

    await refreshScan(context, createApi({ ...PRODUCT, traces: ['peanuts'] }), id, BARCODE);

    expect((await context.database.getRecord('scanResult', id))?.verdict).toBe('avoid');
  });

  it.each([
    ['2027-01-10', 'Oat bar'],
    ['2027-01-11', 'New name'],
  ])('on %s, refreshing a product cached on 4 January gives %s', async (date, expected) => {
    await scan(createApi(PRODUCT));
    context.clock.setDate(date);

    await refreshStaleProducts(context, createApi({ ...PRODUCT, name: 'New name' }));

    expect((await loadProduct(context.database, BARCODE))?.name).toBe(expected);
  });
});

describe('logging', () => {
  it('logs 2.5 servings once, however often it is repeated', async () => {
    const { id } = await scan(createApi(PRODUCT));
    const input = { id, food: { product: PRODUCT }, grams: 75, language: 'en' as const };

    await logScan(context, input);
    await logScan(context, input);

    expect(await context.database.listRecords('eatenFood')).toMatchObject([
      { source: 'barcode', macros: { kcal: 300 } },
    ]);
  });

  it('does not count a logged scan against its own verdict', async () => {
    const { id } = await scan(createApi(PRODUCT));
    const expected = (await loadScanView(toQueryContext(context), id))?.criteria;

    await logScan(context, { id, food: { product: PRODUCT }, grams: 300, language: 'en' });

    expect((await loadScanView(toQueryContext(context), id))?.criteria).toEqual(expected);
  });
});

describe('labels', () => {
  beforeEach(() => saveLabel(context, { scanId: createRandomId(), barcode: BARCODE, label: LABEL }));

  it('can be scanned before it is uploaded', async () => {
    expect((await scan(createApi()))?.product).toMatchObject({ name: 'Oat bar', source: 'user' });
  });

  it('stays queued after a timeout, and is then uploaded once', async () => {
    await expect(uploadQueuedLabels(context, createApi('timeout'))).rejects.toThrow('timeout');
    const api = createApi(PRODUCT);

    await uploadQueuedLabels(context, api);
    await uploadQueuedLabels(context, api);

    expect(api.send.mock.calls).toEqual([[{ method: 'PUT', url: `/products/${BARCODE}`, data: LABEL }]]);
  });

  it('does not block the queue when the server refuses it', async () => {
    await saveLabel(context, { scanId: createRandomId(), barcode: '96385074', label: LABEL });
    const api = createApi('invalid_request', PRODUCT);

    await uploadQueuedLabels(context, api);

    expect(api.send).toHaveBeenLastCalledWith(expect.objectContaining({ url: '/products/96385074' }));
  });

  it("keeps the user's values when the server already had others", async () => {
    await uploadQueuedLabels(context, createApi({ ...PRODUCT, per100: { ...LABEL.per100, kcal: 99 } }));

    expect((await loadProduct(context.database, BARCODE))?.per100?.kcal).toBe(400);
  });
});

describe('photos', () => {
  const JPEG_BASE64 = '/9j/2Q==';
  let photoId: string;

  beforeEach(async () => {
    photoId = await queuePhoto(context, JPEG_BASE64);
  });

  it('sends the bytes of the JPEG', async () => {
    const api = createApi({ candidates: [] });

    await recognizePhotos(context, api, ['queued']);

    expect([...new Uint8Array(api.send.mock.calls[0][0].data)]).toEqual([0xff, 0xd8, 0xff, 0xd9]);
  });

  it.each([
    [0.7, 'Paella'],
    [0.69, undefined],
  ])('at a confidence of %d stores the scan %s', async (confidence, expected) => {
    await recognizePhotos(context, createApi({ candidates: [{ ...PAELLA, confidence }] }), ['queued']);

    expect((await context.database.getRecord('scanResult', photoId))?.label).toBe(expected);
  });

  it.each([
    ['timeout', 'delayed'],
    ['rate_limited', 'delayed'],
    ['recognition_unavailable', 'unavailable'],
    ['invalid_image', 'unreadable'],
  ])('after the failure %s is %s', async (code, expected) => {
    await recognizePhotos(context, createApi(code), ['queued']);

    expect((await loadPhoto(context.database, photoId))?.status).toBe(expected);
  });

  it('leaves no image after the scan is deleted', async () => {
    await deleteScan(context, photoId);

    expect(await loadJpegBase64(context.database, photoId)).toBeNull();
  });

  it('restores a deleted photo on undo', async () => {
    await restoreScan(context, await deleteScan(context, photoId));

    expect(await loadJpegBase64(context.database, photoId)).toBe(JPEG_BASE64);
  });

  it('keeps 30 photos, and any older one that still waits for the server', async () => {
    const unreadableId = await queuePhoto(context, JPEG_BASE64);
    await recognizePhotos(context, createApi('invalid_image', 'timeout'), ['queued']);

    for (let count = 0; count < 30; count++) await queuePhoto(context, JPEG_BASE64);

    expect((await loadPhotos(context.database)).slice(30)).toMatchObject([{ id: photoId }]);
    expect(await loadJpegBase64(context.database, unreadableId)).toBeNull();
  });
});
