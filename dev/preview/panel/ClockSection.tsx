import {useState} from 'react';
import type {ReactElement} from 'react';
import {formatDay, formatTime} from '../../../src/utils/formatDate';
import {PanelSection} from './PanelSection';
import type {SectionProps} from './PanelSection';

const HOUR_MS = 3_600_000;

const CLOCK_STEPS = [
  {label: '+1 hour', durationMs: HOUR_MS},
  {label: '+1 day', durationMs: 24 * HOUR_MS},
  {label: '+1 week', durationMs: 7 * 24 * HOUR_MS},
];

export function ClockSection({services}: SectionProps): ReactElement {
  const {apiUrl, clock} = services;
  const {day, time} = clock.getLocalTime();
  const [isServerUpdated, setIsServerUpdated] = useState(true);

  async function setOffset(offsetMs: number): Promise<void> {
    // The server goes first, or it would refuse the uploads for the new day.
    const isUpdated = await fetch(`${apiUrl}/dev/clock`, {
      method: 'PUT',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify({offsetMs}),
    }).then(
      response => response.ok,
      () => false,
    );
    setIsServerUpdated(isUpdated);
    clock.advanceTime(offsetMs - clock.offsetMilliseconds);
  }

  return (
    <PanelSection title="Clock" initiallyOpen>
      <p>
        {formatDay(day, 'full')}, {formatTime(time)}.{' '}
        {isServerUpdated
          ? 'The dev server’s clock moves too, and challenges that end stay ended.'
          : 'The dev server didn’t answer, so its clock has not moved.'}
      </p>
      {CLOCK_STEPS.map(({label, durationMs}) => (
        <button
          key={label}
          onClick={() => setOffset(clock.offsetMilliseconds + durationMs)}>
          {label}
        </button>
      ))}
      <button onClick={() => setOffset(0)}>Now</button>
    </PanelSection>
  );
}
