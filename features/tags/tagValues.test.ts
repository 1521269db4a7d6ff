import { parseNumber } from './tagValues';

it.each([
  [' 12,50 ', ',', '12.5'],
  ['12.5', ',', '12.5'],
  ['1,234', ',', '1.234'],
  ['100', '.', '100'],
  ['−.5', '.', '-0.5'],
  ['-0.0', '.', '0'],
])('reads %j with the decimal separator %j as %s', (text, separator, expected) => {
  expect(parseNumber(text, separator)).toBe(expected);
});

it.each([
  ['1,234', '.'],
  ['1.234', ','],
  ['12 cm', '.'],
  ['-', '.'],
])('refuses %j with the decimal separator %j', (text, separator) => {
  expect(parseNumber(text, separator)).toBeNull();
});
