import isEqual from 'fast-deep-equal';
import type { ApiClient } from '@/api/client';
import type { ProductLabel, ScanResult } from '@/api/schema.gen';
import { toQueryContext, type CommandContext, type Transaction } from '@/database';
import type { Language } from '@/domain/localizedText';
import { createRandomId } from '@/domain/recordId';
import { logEatenFood } from '@/features/nutrition/commands';
import { addPhoto, loadJpegBase64, loadPhoto, removePhoto, updatePhoto, type ScanPhoto } from './photos';
import { fetchProduct, loadProduct, writeUserLabel } from './products';
import { getEatenFoodId, loadScanCriteria, loadScanView } from './queries';
import { assessServing, getFoodName, getServingGrams, type ScannedFood } from './scannedFood';

interface ScanInput {
  id: string;
  food: ScannedFood;
  /** Defaults to one serving. */
  grams?: number;
}

/** Stores a scan with its verdict and reasons. An existing scan keeps its date. */
export async function writeScan(
  context: CommandContext,
  transaction: Transaction,
  { id, food, grams = getServingGrams(food) }: ScanInput,
): Promise<ScanResult> {
  const queryContext = toQueryContext(context, transaction);
  const existing = await transaction.getRecord('scanResult', id);
  const { criteria } = await loadScanCriteria(queryContext, id);
  return transaction.saveRecord('scanResult', {
    id,
    date: existing?.date ?? queryContext.today,
    createdAt: existing?.createdAt ?? context.clock.getNow().toISOString(),
    mode: food.product ? 'barcode' : 'photo',
    label: getFoodName(food).en,
    grams,
    ...food,
    ...assessServing(food, grams, criteria),
  });
}

export function saveScan(context: CommandContext, input: ScanInput): Promise<ScanResult> {
  return context.database.runTransaction((transaction) => writeScan(context, transaction, input));
}

/** Looks a barcode up on the phone and then on the server, and stores the scan. Returns null for an unknown product. */
export async function scanBarcode(
  context: CommandContext,
  api: ApiClient,
  { scanId, barcode }: { scanId: string; barcode: string },
): Promise<ScanResult | null> {
  const product = (await loadProduct(context.database, barcode)) ?? (await fetchProduct(context, api, barcode));
  return product && saveScan(context, { id: scanId, food: { product } });
}

/** Downloads the product of a scan, and judges the scan again if the product has changed. */
export async function refreshScan(
  context: CommandContext,
  api: ApiClient,
  scanId: string,
  barcode: string,
): Promise<void> {
  await fetchProduct(context, api, barcode);
  await context.database.runTransaction(async (transaction) => {
    const view = await loadScanView(toQueryContext(context, transaction), scanId);
    if (!view || isEqual(view.food.product, view.scan.product)) return;
    await writeScan(context, transaction, { id: scanId, food: view.food, grams: view.scan.grams });
  });
}

export function saveLabel(
  context: CommandContext,
  { scanId, barcode, label }: { scanId: string; barcode: string; label: ProductLabel },
): Promise<ScanResult> {
  return context.database.runTransaction(async (transaction) => {
    await writeUserLabel(transaction, barcode, label);
    const scannedProduct = (await transaction.getRecord('scanResult', scanId))?.product;
    const product = await loadProduct(transaction, barcode, scannedProduct);
    if (!product) throw new Error(`product ${barcode} is missing after its label was saved`);
    return writeScan(context, transaction, { id: scanId, food: { product } });
  });
}

/** Logs `grams` of a scanned food as eaten today, and returns the id of the log entry. */
export async function logScan(
  context: CommandContext,
  { language, ...input }: Required<ScanInput> & { language: Language },
): Promise<string> {
  const { macros, mode, grams } = await saveScan(context, input);
  if (!macros) throw new Error(`scan ${input.id} has no nutrition values to log`);
  const id = getEatenFoodId(input.id, toQueryContext(context).today);
  return logEatenFood(context, { id, name: getFoodName(input.food)[language], source: mode, grams, macros });
}

interface DeletedScan {
  scan: ScanResult | null;
  photo: ScanPhoto | null;
  jpegBase64: string | null;
}

/** Deletes a scan and its photo, or a photo that has no scan yet. Food that was logged from it stays logged. */
export function deleteScan({ database }: CommandContext, id: string): Promise<DeletedScan> {
  return database.runTransaction(async (transaction) => {
    const deleted = {
      scan: await transaction.getRecord('scanResult', id),
      photo: await loadPhoto(transaction, id),
      jpegBase64: await loadJpegBase64(transaction, id),
    };
    await transaction.deleteRecord('scanResult', id);
    await removePhoto(transaction, id);
    return deleted;
  });
}

export function restoreScan({ database }: CommandContext, { scan, photo, jpegBase64 }: DeletedScan): Promise<void> {
  return database.runTransaction(async (transaction) => {
    if (scan) await transaction.saveRecord('scanResult', scan);
    if (photo && jpegBase64) await addPhoto(transaction, photo, jpegBase64);
  });
}

/** Stores a photo for recognition, and returns its id. */
export async function queuePhoto({ database, clock }: CommandContext, jpegBase64: string): Promise<string> {
  const id = createRandomId();
  const createdAt = clock.getNow().toISOString();
  await database.runTransaction((transaction) =>
    addPhoto(transaction, { id, createdAt, status: 'queued', candidates: [] }, jpegBase64),
  );
  return id;
}

export function requeuePhoto({ database }: CommandContext, id: string): Promise<void> {
  return database.runTransaction((transaction) => updatePhoto(transaction, id, { status: 'queued' }));
}
