import {computeRingGeometry} from './ringGeometry';

const OPTIONS = {size: 180, minCenterSize: 60, maxStrokeWidth: 20};

it('limits the stroke of a single ring to maxStrokeWidth', () => {
  const {strokeWidth} = computeRingGeometry({...OPTIONS, ringCount: 1});

  expect(strokeWidth).toBeCloseTo(20);
});

it.each([3, 12, 50])('keeps the center free with %d rings', ringCount => {
  const {centerSize} = computeRingGeometry({...OPTIONS, ringCount});

  expect(centerSize).toBeCloseTo(60);
});
