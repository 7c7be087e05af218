import { hasErrorCode } from '@/api/ApiError';
import type { ApiClient } from '@/api/client';
import type { Product, ProductLabel } from '@/api/schema.gen';
import { toQueryContext, type CommandContext, type RecordReader, type Transaction } from '@/database';
import { addDays, type CalendarDate } from '@/domain/calendar';
import { createNaturalId } from '@/domain/recordId';
import { applyUserLabel } from '@/domain/scanner/label';

export const LABEL_QUEUE_KEY = 'labelUploadQueue';

const CACHE_MAX_AGE_DAYS = 7;
const REFRESHED_SCAN_DAYS = 60;

interface CachedProduct {
  product: Product;
  fetchedDate: CalendarDate;
}

function getCacheKey(barcode: string): string {
  return `product:${barcode}`;
}

async function loadUserLabel(reader: RecordReader, barcode: string): Promise<ProductLabel | undefined> {
  return (await reader.getRecord('userProduct', createNaturalId('userProduct', barcode)))?.label;
}

async function loadLabelQueue(reader: RecordReader): Promise<string[]> {
  return (await reader.getLocalValue<string[]>(LABEL_QUEUE_KEY)) ?? [];
}

/** Returns what this phone knows of a product: the cached one (or else `fallback`) with the user's own label. */
export async function loadProduct(
  reader: RecordReader,
  barcode: string,
  fallback: Product | null = null,
): Promise<Product | null> {
  const product = (await reader.getLocalValue<CachedProduct>(getCacheKey(barcode)))?.product ?? fallback;
  const label = await loadUserLabel(reader, barcode);
  return label ? applyUserLabel(barcode, label, product) : product;
}

function cacheProduct(context: CommandContext, product: Product): Promise<void> {
  const entry: CachedProduct = { product, fetchedDate: toQueryContext(context).today };
  return context.database.runTransaction((transaction) =>
    transaction.setLocalValue(getCacheKey(product.barcode), entry),
  );
}

/** Downloads a product into the cache. Returns null if the server does not know it. */
export async function fetchProduct(context: CommandContext, api: ApiClient, barcode: string): Promise<Product | null> {
  try {
    const product = await api.send<Product>({ url: `/products/${barcode}` });
    await cacheProduct(context, product);
    return product;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}

/** Stores the user's label, and queues it for the shared table. */
export async function writeUserLabel(transaction: Transaction, barcode: string, label: ProductLabel): Promise<void> {
  await transaction.saveRecord('userProduct', { id: createNaturalId('userProduct', barcode), barcode, label });
  await transaction.setLocalValue(LABEL_QUEUE_KEY, [...(await loadLabelQueue(transaction)), barcode]);
}

/** Sends the queued labels in order. It stops at a failure that a retry can fix, and leaves the rest queued. */
export async function uploadQueuedLabels(context: CommandContext, api: ApiClient): Promise<void> {
  const { database } = context;
  for (const barcode of await loadLabelQueue(database)) {
    const data = await loadUserLabel(database, barcode);
    try {
      if (data) await cacheProduct(context, await api.send({ method: 'PUT', url: `/products/${barcode}`, data }));
    } catch (error) {
      // A refused label still applies to this user, and must not block the others.
      if (!hasErrorCode(error, 'invalid_request')) throw error;
    }
    await database.runTransaction(async (transaction) =>
      transaction.setLocalValue(LABEL_QUEUE_KEY, (await loadLabelQueue(transaction)).slice(1)),
    );
  }
}

/** Downloads recently scanned products again, so that a later scan without a connection has their newest warnings. */
export async function refreshStaleProducts(context: CommandContext, api: ApiClient): Promise<void> {
  const { reader, today } = toQueryContext(context);
  const scans = await reader.listRecords('scanResult', { fromDate: addDays(today, -REFRESHED_SCAN_DAYS) });
  for (const barcode of new Set(scans.flatMap((scan) => scan.product?.barcode ?? []))) {
    const cached = await reader.getLocalValue<CachedProduct>(getCacheKey(barcode));
    if (!cached || cached.fetchedDate <= addDays(today, -CACHE_MAX_AGE_DAYS)) await fetchProduct(context, api, barcode);
  }
}
