import type { DishCandidate } from '@/api/schema.gen';
import type { RecordReader, Transaction } from '@/database';

export const PHOTO_INDEX_KEY = 'scanPhotos';

const KEPT_PHOTO_COUNT = 30;

/** A photo on this phone. The scan that it leads to takes the same id. */
export interface ScanPhoto {
  id: string;
  createdAt: string;
  /** `delayed` is queued after a failed attempt. `unavailable` is a server without the model. */
  status: 'queued' | 'delayed' | 'recognized' | 'unavailable' | 'unreadable';
  candidates: DishCandidate[];
}

function getImageKey(id: string): string {
  return `scanPhoto:${id}`;
}

export function isWaitingForServer({ status }: ScanPhoto): boolean {
  return status === 'queued' || status === 'delayed';
}

/** Returns the photos, newest first. */
export async function loadPhotos(reader: RecordReader): Promise<ScanPhoto[]> {
  return (await reader.getLocalValue<ScanPhoto[]>(PHOTO_INDEX_KEY)) ?? [];
}

export async function loadPhoto(reader: RecordReader, id: string): Promise<ScanPhoto | null> {
  return (await loadPhotos(reader)).find((photo) => photo.id === id) ?? null;
}

export function loadJpegBase64(reader: RecordReader, id: string): Promise<string | null> {
  return reader.getLocalValue<string>(getImageKey(id));
}

/** Adds a photo, and removes the oldest ones beyond the limit unless they still wait for the server. */
export async function addPhoto(transaction: Transaction, photo: ScanPhoto, jpegBase64: string): Promise<void> {
  const photos = [photo, ...(await loadPhotos(transaction))];
  await transaction.setLocalValue(PHOTO_INDEX_KEY, photos);
  await transaction.setLocalValue(getImageKey(photo.id), jpegBase64);
  for (const oldPhoto of photos.slice(KEPT_PHOTO_COUNT)) {
    if (!isWaitingForServer(oldPhoto)) await removePhoto(transaction, oldPhoto.id);
  }
}

export async function updatePhoto(transaction: Transaction, id: string, fields: Partial<ScanPhoto>): Promise<void> {
  const photos = (await loadPhotos(transaction)).map((photo) => (photo.id === id ? { ...photo, ...fields } : photo));
  await transaction.setLocalValue(PHOTO_INDEX_KEY, photos);
}

export async function removePhoto(transaction: Transaction, id: string): Promise<void> {
  const photos = (await loadPhotos(transaction)).filter((photo) => photo.id !== id);
  await transaction.setLocalValue(PHOTO_INDEX_KEY, photos);
  await transaction.setLocalValue(getImageKey(id), null);
}
