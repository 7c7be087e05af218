import { router } from 'expo-router';
import type { EvidenceTopic } from '@/api/schema.gen';

/** Opens `topic`, or else the list of topics. */
export function openEvidence(topic?: EvidenceTopic): void {
  router.push({ pathname: '/evidence', params: topic ? { topic } : {} });
}
