import type {ReactElement} from 'react';
import {AppText} from './AppText';
import {NestedRings, type RingArcData} from './NestedRings';

interface PercentRingProps {
  ring: RingArcData;
  /** At most four characters, such as `100%`. */
  text: string;
}

export const PERCENT_RING_SIZE = 52;

/** The small ring that leads a row. */
export function PercentRing({ring, text}: PercentRingProps): ReactElement {
  return (
    <NestedRings size={PERCENT_RING_SIZE} maxStrokeWidth={5} rings={[ring]}>
      <AppText variant="captionStrong" allowFontScaling={false}>
        {text}
      </AppText>
    </NestedRings>
  );
}
