import { splitLinks } from './text-links';

function listUrls(text: string) {
  return splitLinks(text).flatMap(({ url }) => url ?? []);
}

it.each([
  ['See https://example.test/sofa?id=1.', 'https://example.test/sofa?id=1'],
  ['(www.example.test)', 'https://www.example.test'],
  ['Http://example.test', 'http://example.test'],
  ['Call 06 39 98 12 34!', 'tel:0639981234'],
  ['06.39.98.12.34', 'tel:0639981234'],
  ['+33\u202F6\u202F39\u202F98\u202F12\u202F34', 'tel:+33639981234'],
])('links %j to %s', (text, expectedUrl) => {
  expect(listUrls(text)).toEqual([expectedUrl]);
});

it.each([
  'javascript:alert(1)',
  'hayon://wallet',
  'ftp://example.test',
  '120 x 80 x 75',
  '01.03.2027',
  'No. 1063998123456',
])('leaves %j as text', (text) => {
  expect(listUrls(text)).toEqual([]);
});

it('keeps every character', () => {
  const text = 'Call 06 39 98 12 34, or see https://example.test.\nThanks!';

  expect(
    splitLinks(text)
      .map((segment) => segment.text)
      .join(''),
  ).toBe(text);
});
