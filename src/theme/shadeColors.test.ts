import {RING_COLORS} from '../domain/ringColors';
import {computeContrastRatio} from './contrast';
import {getShadeColors} from './shadeColors';
import {DARK_THEME, LIGHT_THEME} from './theme';

describe('getShadeColors', () => {
  it.each([
    'locked',
    'untracked',
    'inactive',
    'zero',
    'belowHalf',
    'belowGoal',
    'complete',
  ])(
    'keeps the text of shade %s readable in every ring color and theme',
    shade => {
      const contrastRatios = [LIGHT_THEME, DARK_THEME]
        .flatMap(theme =>
          RING_COLORS.map(({colorHex}) =>
            getShadeColors(theme, shade, colorHex),
          ),
        )
        .map(({color, backgroundColor}) =>
          computeContrastRatio(color, backgroundColor),
        );

      expect(Math.min(...contrastRatios)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
