import { splitLinks } from './links';

it.each([
  ['See https://example.com/a?b=1.', ['https://example.com/a?b=1']],
  ['(www.example.com), http://example.org', ['https://www.example.com', 'http://example.org']],
  ['https://example.com/Pier_(bridge)', ['https://example.com/Pier_(bridge)']],
  ['javascript:alert(1) fieldroom://sign-in <b>', []],
])('finds the web links in %j and keeps the text', (text, expectedUrls) => {
  const segments = splitLinks(text);

  expect(segments.flatMap(({ url }) => url ?? [])).toEqual(expectedUrls);
  expect(segments.map((segment) => segment.text).join('')).toBe(text);
});
