import fc from 'fast-check';
import {formatAmountInput, parseAmount} from './amount';

it.each([
  ['50', '.', 50],
  [' 2.5 ', '.', 2.5],
  ['2,5', ',', 2.5],
  [',25', ',', 0.25],
  ['3.', '.', 3],
  ['-5', '.', -5],
  ['−5', '.', -5],
  ['-0', '.', 0],
  ['٢٫٥', '٫', 2.5],
  ['۱۲', '٫', 12],
  ['१०.५', '.', 10.5],
])('parses %j with separator %j as %d', (text, decimalSeparator, expected) => {
  expect(parseAmount(text, decimalSeparator)).toBe(expected);
});

it.each([
  ['', '.'],
  ['.', '.'],
  ['-', '.'],
  ['ten', '.'],
  ['1e3', '.'],
  ['0x10', '.'],
  ['1.2345', '.'],
  ['1.2.3', '.'],
  ['1,000', '.'],
  ['1.000', ','],
  ['99999999999999999999', '.'],
])('rejects %j with separator %j', (text, decimalSeparator) => {
  expect(parseAmount(text, decimalSeparator)).toBeNull();
});

it('parses every amount that it formats', () => {
  fc.assert(
    fc.property(
      fc.integer({min: -100_000_000, max: 100_000_000}),
      fc.constantFrom('.', ',', '٫'),
      (thousandths, separator) => {
        const text = formatAmountInput(thousandths / 1000, separator);

        expect(parseAmount(text, separator)).toBe(thousandths / 1000);
      },
    ),
  );
});
