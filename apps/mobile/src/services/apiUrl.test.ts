import { parseApiUrl } from './apiUrl';

it.each([undefined, '', 'http://api.example.com'])('refuses the server address %p', (value) => {
  expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must start with https://');
});

it('removes a trailing slash', () => {
  expect(parseApiUrl('https://api.example.com/')).toBe('https://api.example.com');
});
