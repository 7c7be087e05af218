import { hasErrorCode } from '@/api/ApiError';
import type { ApiClient } from '@/api/client';
import type { PhotoRecognition } from '@/api/schema.gen';
import type { CommandContext } from '@/database';
import { decideRecognitionStep } from '@/domain/scanner/recognition';
import { writeScan } from './commands';
import { loadJpegBase64, loadPhoto, loadPhotos, updatePhoto, type ScanPhoto } from './photos';

type Outcome = Pick<ScanPhoto, 'status' | 'candidates'>;

async function requestRecognition(api: ApiClient, jpegBase64: string): Promise<Outcome> {
  try {
    const { candidates } = await api.send<PhotoRecognition>({
      method: 'POST',
      url: '/scan/photo',
      headers: { 'Content-Type': 'image/jpeg' },
      data: Uint8Array.from(atob(jpegBase64), (character) => character.charCodeAt(0)).buffer,
      // The queue retries. A retry here would keep the user waiting through three timeouts.
      'axios-retry': { retries: 0 },
    });
    return { status: 'recognized', candidates };
  } catch (error) {
    if (hasErrorCode(error, 'recognition_unavailable')) return { status: 'unavailable', candidates: [] };
    if (hasErrorCode(error, 'invalid_image', 'payload_too_large')) return { status: 'unreadable', candidates: [] };
    return { status: 'delayed', candidates: [] };
  }
}

function saveOutcome(context: CommandContext, id: string, outcome: Outcome): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    // The user can delete the photo while it is being sent.
    if (!(await loadPhoto(transaction, id))) return;
    await updatePhoto(transaction, id, outcome);
    const [dish] = outcome.candidates;
    if (dish && decideRecognitionStep(outcome.candidates) === 'accept') {
      await writeScan(context, transaction, { id, food: { dish } });
    }
  });
}

/** Sends the photos that have one of `statuses`, newest first, until one is delayed. Returns those recognised. */
export async function recognizePhotos(
  context: CommandContext,
  api: ApiClient,
  statuses: readonly ScanPhoto['status'][],
): Promise<ScanPhoto[]> {
  const recognizedPhotos: ScanPhoto[] = [];
  for (const photo of await loadPhotos(context.database)) {
    const jpegBase64 = statuses.includes(photo.status) && (await loadJpegBase64(context.database, photo.id));
    if (!jpegBase64) continue;
    const outcome = await requestRecognition(api, jpegBase64);
    await saveOutcome(context, photo.id, outcome);
    if (outcome.status === 'delayed') break;
    if (outcome.status === 'recognized') recognizedPhotos.push(photo);
  }
  return recognizedPhotos;
}
