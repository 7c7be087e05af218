import type { ApiClient } from '@/api/client';
import type { PullPage, PushRequest, PushResult } from '@/api/schema.gen';

export interface SyncServer {
  push(request: PushRequest): Promise<PushResult>;
  pull(since: string | undefined): Promise<PullPage>;
}

/** `signal` must abort when the account closes, or its rows could be sent with the next account's token. */
export function createSyncServer(api: ApiClient, signal?: AbortSignal): SyncServer {
  return {
    push: (request) => api.send({ method: 'POST', url: '/sync/push', data: request, signal }),
    pull: (since) => api.send({ url: '/sync/pull', params: { since }, signal }),
  };
}
