interface RingGeometryOptions {
  size: number;
  ringCount: number;
  minCenterSize: number;
  maxStrokeWidth: number;
}

interface RingGeometry {
  strokeWidth: number;
  /** The difference between the radii of adjacent rings. */
  radiusStep: number;
  /** The diameter that remains inside the innermost ring and its gap. */
  centerSize: number;
}

/** The part of `radiusStep` that is stroked; the rest is the gap. */
const STROKE_FRACTION = 0.86;

export function computeRingGeometry({
  size,
  ringCount,
  minCenterSize,
  maxStrokeWidth,
}: RingGeometryOptions): RingGeometry {
  const availableRadius = (size - minCenterSize) / 2;
  const radiusStep = Math.min(
    availableRadius / ringCount,
    maxStrokeWidth / STROKE_FRACTION,
  );
  return {
    strokeWidth: radiusStep * STROKE_FRACTION,
    radiusStep,
    centerSize: size - 2 * radiusStep * ringCount,
  };
}
