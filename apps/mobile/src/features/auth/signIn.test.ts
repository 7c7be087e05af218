import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApiClient } from '@/api/client';
import { systemClock } from '@/services/clock';
import { createTestServices } from '@/testing/createTestServices';
import { extractCode, requestCode } from './signIn';

it.each([
  ['123456', '123456'],
  [' 123 456\n', '123456'],
  ['It works for 10 minutes. Your code is 012345.', '012345'],
  ['12', '12'],
])('extracts the code from %p', (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});

it('does not repeat a code request that the mail server refused', async () => {
  let requestCount = 0;
  const server = createServer((_, response) => {
    requestCount += 1;
    response.writeHead(503, { Connection: 'close' }).end(JSON.stringify({ code: 'unavailable' }));
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const { connectivity, tokenStorage } = createTestServices(systemClock);
  const apiUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const api = createApiClient(
    { apiUrl, tokenStorage, connectivity: { ...connectivity, isOnline: () => true } },
    jest.fn(),
  );

  const request = requestCode(api, { email: 'ana@example.com' }).finally(() => server.close());

  await expect(request).rejects.toMatchObject({ code: 'unavailable' });
  expect(requestCount).toBe(1);
});
