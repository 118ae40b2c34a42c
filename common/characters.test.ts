import {isWithinLength, truncateCharacters} from './characters';

it.each([
  ['Бег', 3],
  ['💪', 1],
  ['👨‍👩‍👧', 1],
  ['e\u0301', 1],
])('fits %s in %i characters', (text, maxLength) => {
  expect(isWithinLength(text, maxLength)).toBe(true);
});

it('rejects one character too many', () => {
  expect(isWithinLength('💪💪', 1)).toBe(false);
});

it('truncates without splitting an emoji sequence', () => {
  expect(truncateCharacters('a👨‍👩‍👧b', 2)).toBe('a👨‍👩‍👧');
});
