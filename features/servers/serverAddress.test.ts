import { normaliseServerAddress } from './serverAddress';

it.each([
  ['fieldroom.example.com', 'https://fieldroom.example.com'],
  ['  HTTPS://Fieldroom. Example.com/ ', 'https://fieldroom.example.com'],
  ['example.com:8443/Teams/north/', 'https://example.com:8443/Teams/north'],
  ['https://example.com/?ref=mail#top', 'https://example.com'],
  ['http://localhost:8000', 'http://localhost:8000'],
])('reads %j as %s', (address, expected) => {
  expect(normaliseServerAddress(address, { allowHttp: false })).toBe(expected);
});

it.each([
  ['http://example.com', 'insecure_address'],
  ['ftp://example.com', 'invalid_address'],
  ['ada@example.com', 'invalid_address'],
  ['https://', 'invalid_address'],
])('refuses %j with %s', (address, expected) => {
  expect(() => normaliseServerAddress(address, { allowHttp: false })).toThrow(expected);
});
