import fc from 'fast-check';
import {RING_COLORS} from '../domain/ringColors';
import {computeContrastRatio, getFilledColors, mixColors} from './contrast';
import {DARK_THEME, LIGHT_THEME} from './theme';

const anyColorHex = fc
  .integer({min: 0, max: 0xffffff})
  .map(value => `#${value.toString(16).padStart(6, '0')}`);

function expectReadableText(color, backgroundColor) {
  expect(computeContrastRatio(color, backgroundColor)).toBeGreaterThanOrEqual(
    4.5,
  );
}

it.each([
  ['#000000', '#FFFFFF', 21],
  ['#767676', '#FFFFFF', 4.54],
  ['#FFFFFF', '#FF0000', 4],
])('computes the contrast of %s on %s as %d', (first, second, expected) => {
  expect(computeContrastRatio(first, second)).toBeCloseTo(expected, 2);
});

it('gives any fill a readable text color', () => {
  fc.assert(
    fc.property(anyColorHex, colorHex => {
      const {color, backgroundColor} = getFilledColors(colorHex);

      expectReadableText(color, backgroundColor);
    }),
  );
});

it.each(RING_COLORS)('keeps a $name arc visible on a dark track', ring => {
  const arcColor = DARK_THEME.getRingColor(ring.colorHex);

  expect(
    computeContrastRatio(arcColor, DARK_THEME.colors.track),
  ).toBeGreaterThanOrEqual(3);
});

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme', (_name, {colors, getTintedColors}) => {
  it.each([
    'text',
    'secondaryText',
    'accent',
    'destructive',
    'success',
    'warning',
  ])('has readable %s on cards and inset panels', colorName => {
    expectReadableText(colors[colorName], colors.card);
    expectReadableText(colors[colorName], colors.inset);
  });

  it.each([
    ['inverseText', 'header'],
    ['inverseText', 'accentFill'],
    ['inverseText', 'destructiveFill'],
    ['selectionText', 'selection'],
    ['text', 'track'],
  ])('has readable %s on %s', (colorName, backgroundName) => {
    expectReadableText(colors[colorName], colors[backgroundName]);
  });

  it('has readable inverseText halfway to the middle of the gradient', () => {
    const background = mixColors(
      colors.gradientStart,
      colors.gradientMiddle,
      0.5,
    );

    expectReadableText(colors.inverseText, background);
  });

  it('gives any tint a readable text color', () => {
    fc.assert(
      fc.property(anyColorHex, colorHex => {
        const {color, backgroundColor} = getTintedColors(colorHex);

        expectReadableText(color, backgroundColor);
        expectReadableText(color, colors.card);
      }),
    );
  });
});
