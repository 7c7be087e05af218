import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { systemClock } from '@/services/clock';
import { createTestServices } from '@/testing/createTestServices';
import { createApiClient } from './client';

const EXPIRED_TOKENS = { accessToken: 'expired', refreshToken: 'refresh-1', userId: 'user-1' };
const FRESH_TOKENS = { accessToken: 'fresh', refreshToken: 'refresh-2', userId: 'user-1' };
const OTHER_ACCOUNT_TOKENS = { accessToken: 'other', refreshToken: 'other-refresh', userId: 'user-2' };

type Reply = [status: number, body: object];

let server: Server;
afterEach(() => {
  server.closeAllConnections();
  server.close();
});

/** Starts a server whose /data accepts only the fresh token, and a client that holds the expired one. */
async function createClient(replyToRefresh: () => Reply | Promise<Reply>, refusalCode = 'invalid_token') {
  const requests: string[] = [];
  server = createServer(async ({ url, headers: { authorization = '' } }, response) => {
    requests.push(`${url} ${authorization}`.trim());
    const dataReply: Reply = authorization === 'Bearer fresh' ? [200, { value: 1 }] : [401, { code: refusalCode }];
    const [status, body] = url === '/auth/refresh' ? await replyToRefresh() : dataReply;
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));

  const { connectivity, tokenStorage } = createTestServices(systemClock);
  await tokenStorage.save(EXPIRED_TOKENS);
  const onSessionEnd = jest.fn();
  const apiUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const api = createApiClient(
    { apiUrl, tokenStorage, connectivity: { ...connectivity, isOnline: () => true } },
    onSessionEnd,
  );
  return { requestData: () => api.send({ url: '/data' }), tokenStorage, onSessionEnd, requests };
}

describe('createApiClient', () => {
  it('shares one refresh among concurrent requests', async () => {
    const { requestData, requests, tokenStorage } = await createClient(() => [200, FRESH_TOKENS]);

    const actual = await Promise.all([requestData(), requestData(), requestData()]);

    expect(actual).toEqual([{ value: 1 }, { value: 1 }, { value: 1 }]);
    expect(requests.filter((request) => request === '/auth/refresh')).toHaveLength(1);
    expect(await tokenStorage.load()).toEqual(FRESH_TOKENS);
  });

  it('ends the session when the refresh is refused', async () => {
    const { requestData, onSessionEnd } = await createClient(() => [401, { code: 'invalid_token' }]);

    await expect(requestData()).rejects.toMatchObject({ code: 'invalid_token' });

    expect(onSessionEnd.mock.calls).toEqual([['expired']]);
  });

  it.each([
    ['a server error', 503, { code: 'unavailable' }],
    ['a proxy’s 401 without a problem code', 401, {}],
  ])('keeps the session when the refresh gets %s', async (_, status, body) => {
    const { requestData, onSessionEnd } = await createClient(() => [status, body]);

    await expect(requestData()).rejects.toMatchObject({ status });

    expect(onSessionEnd).not.toHaveBeenCalled();
  });

  it('retries after a server error', async () => {
    const replyToRefresh = jest.fn<Reply, []>(() => [200, FRESH_TOKENS]).mockReturnValueOnce([502, {}]);
    const { requestData } = await createClient(replyToRefresh);

    expect(await requestData()).toEqual({ value: 1 });
  });

  it.each(['the request', 'the refresh'])('reports a deleted account when %s says so', async (source) => {
    const refusalCode = source === 'the request' ? 'account_deleted' : 'invalid_token';
    const { requestData, onSessionEnd } = await createClient(() => [401, { code: 'account_deleted' }], refusalCode);

    await expect(requestData()).rejects.toMatchObject({ code: 'account_deleted' });

    expect(onSessionEnd.mock.calls).toEqual([['account_deleted']]);
  });

  it.each<[string, Reply]>([
    ['new tokens', [200, FRESH_TOKENS]],
    ['a refusal', [401, { code: 'invalid_token' }]],
    ['a deletion', [401, { code: 'account_deleted' }]],
  ])('leaves the next account alone when the previous one’s refresh returns %s', async (_, reply) => {
    const client = await createClient(async () => {
      await client.tokenStorage.save(OTHER_ACCOUNT_TOKENS);
      return reply;
    });

    await expect(client.requestData()).rejects.toThrow();

    expect(await client.tokenStorage.load()).toEqual(OTHER_ACCOUNT_TOKENS);
    expect(client.onSessionEnd).not.toHaveBeenCalled();
    expect(client.requests).toEqual(['/data Bearer expired', '/auth/refresh']);
  });

  it('ends a cached session that has no tokens', async () => {
    const { requestData, onSessionEnd, tokenStorage } = await createClient(() => [200, FRESH_TOKENS]);
    await tokenStorage.clear();

    await expect(requestData()).rejects.toMatchObject({ code: 'signed_out' });

    expect(onSessionEnd.mock.calls).toEqual([['expired']]);
  });
});
