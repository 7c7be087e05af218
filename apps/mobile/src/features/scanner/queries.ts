import type { EatenFood, ScanResult } from '@/api/schema.gen';
import type { QueryContext, RecordReader } from '@/database';
import type { CalendarDate } from '@/domain/calendar';
import { sortBy } from '@/domain/collections';
import { createNaturalId } from '@/domain/recordId';
import type { VerdictCriteria } from '@/domain/scanner/verdict';
import { loadFoodRestrictions } from '@/features/nutrition/profileQueries';
import { loadRemainingMacros } from '@/features/nutrition/queries';
import { loadCurrentGoal } from '@/features/training/records';
import { loadJpegBase64, loadPhoto, loadPhotos, type ScanPhoto } from './photos';
import { loadProduct } from './products';
import { toScannedFood, type ScannedFood } from './scannedFood';

export interface ScanView {
  scan: ScanResult;
  /** With the newest data on this phone, which can be newer than the scan's own copy. */
  food: ScannedFood;
  criteria: VerdictCriteria;
  /** Today's log entry of this scan. */
  eatenFood: EatenFood | null;
  jpegBase64: string | null;
}

export interface PhotoView {
  photo: ScanPhoto;
  jpegBase64: string | null;
  hasScan: boolean;
}

/** A scan is logged at most once a day. Logging it again changes the amount. */
export function getEatenFoodId(scanId: string, date: CalendarDate): string {
  return createNaturalId('eatenFood', scanId, date);
}

export async function loadVerdictCriteria(context: QueryContext): Promise<VerdictCriteria> {
  const { allergies, dietType } = await loadFoodRestrictions(context.reader);
  const goal = await loadCurrentGoal(context.reader);
  const remaining = await loadRemainingMacros(context, context.today);
  return {
    allergies,
    dietType,
    goalType: goal?.status === 'active' ? goal.type : null,
    remainingKcal: remaining?.kcal ?? null,
  };
}

/** The remaining energy leaves out the scan's own log entry, so that logging a food does not change its verdict. */
export async function loadScanCriteria(
  context: QueryContext,
  scanId: string,
): Promise<Pick<ScanView, 'criteria' | 'eatenFood'>> {
  const criteria = await loadVerdictCriteria(context);
  const eatenFood = await context.reader.getRecord('eatenFood', getEatenFoodId(scanId, context.today));
  if (!eatenFood || criteria.remainingKcal === null) return { criteria, eatenFood };
  return { criteria: { ...criteria, remainingKcal: criteria.remainingKcal + eatenFood.macros.kcal }, eatenFood };
}

export async function loadScanView(context: QueryContext, scanId: string): Promise<ScanView | null> {
  const { reader } = context;
  const scan = await reader.getRecord('scanResult', scanId);
  if (!scan) return null;
  const product = scan.product && (await loadProduct(reader, scan.product.barcode, scan.product));
  return {
    scan,
    food: product ? { product } : toScannedFood(scan),
    jpegBase64: await loadJpegBase64(reader, scanId),
    ...(await loadScanCriteria(context, scanId)),
  };
}

export async function loadPhotoView({ reader }: QueryContext, photoId: string): Promise<PhotoView | null> {
  const photo = await loadPhoto(reader, photoId);
  if (!photo) return null;
  const hasScan = (await reader.getRecord('scanResult', photoId)) !== null;
  return { photo, hasScan, jpegBase64: await loadJpegBase64(reader, photoId) };
}

/** Returns the photos that have no result yet, newest first. */
export async function loadUnresolvedPhotos(reader: RecordReader): Promise<ScanPhoto[]> {
  const photos = await loadPhotos(reader);
  const scans = await Promise.all(photos.map(({ id }) => reader.getRecord('scanResult', id)));
  return photos.filter((_, index) => scans[index] === null);
}

/** Both lists are newest first. */
export async function loadScanHistory({ reader }: QueryContext): Promise<{ photos: ScanPhoto[]; scans: ScanResult[] }> {
  return {
    photos: await loadUnresolvedPhotos(reader),
    scans: sortBy(await reader.listRecords('scanResult'), (scan) => `${scan.date} ${scan.createdAt}`).reverse(),
  };
}
