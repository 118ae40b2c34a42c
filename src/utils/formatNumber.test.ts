import {
  formatAmount,
  formatAmountWithUnit,
  formatCount,
  formatSignedAmount,
} from './formatNumber';

it.each([
  [0, '0'],
  [-0, '0'],
  [0.125, '0.125'],
  [123456, '123,456'],
  [-5, '\u22125'],
])('formats the amount %d as %s', (amount, expected) => {
  expect(formatAmount(amount)).toBe(expected);
});

it.each([
  [10, '+10'],
  [0, '0'],
  [-10, '\u221210'],
])('formats the signed amount %d as %s', (amount, expected) => {
  expect(formatSignedAmount(amount)).toBe(expected);
});

it.each([
  ['reps', '50 reps'],
  ['', '50'],
])('formats an amount with the unit %j as %j', (unit, expected) => {
  expect(formatAmountWithUnit(50, unit)).toBe(expected);
});

it.each([
  [0, '0 days'],
  [1, '1 day'],
  [2, '2 days'],
])('formats the count %d as %s', (count, expected) => {
  expect(formatCount(count, 'day')).toBe(expected);
});
