import {countCharacters, truncateCharacters} from './characters';

it.each([
  ['Бег', 3],
  ['💪', 1],
  ['👨‍👩‍👧', 1],
  ['e\u0301', 1],
])('counts %s as %i characters', (text, expected) => {
  expect(countCharacters(text)).toBe(expected);
});

it('truncates without splitting an emoji sequence', () => {
  expect(truncateCharacters('a👨‍👩‍👧b', 2)).toBe('a👨‍👩‍👧');
});
