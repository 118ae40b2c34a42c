import {nanoid} from 'nanoid';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {
  computeCounterEventTime,
  computeLogDelta,
} from '../../../src/domain/logging';
import type {SnapshotRing} from '../../../src/domain/deviceSnapshot';
import type {Device, RingEventBase} from '../../../src/domain/ringEvent';
import {PanelSection} from './PanelSection';
import type {SectionProps} from './PanelSection';

/** Writes to the inbox the events that Swift would build from the published snapshot. */
export function DeviceSection({services}: SectionProps): ReactElement {
  const {clock, deviceSync} = services;
  const [selectedRingId, setSelectedRingId] = useState('');
  const manualRings = (deviceSync.readSnapshot()?.clusters ?? [])
    .flatMap(cluster => cluster.rings)
    .filter(ring => ring.healthMetric === null);
  const selectedRing =
    manualRings.find(ring => ring.id === selectedRingId) ?? manualRings[0];

  function createEvent(
    {id: ringId, counter}: SnapshotRing,
    device: Device,
  ): RingEventBase {
    const {at, day} = clock.getLocalTime();
    return {
      id: nanoid(),
      ringId,
      day,
      at: counter ? computeCounterEventTime(at, counter.lastEventAt) : at,
      device,
    };
  }

  function logAmount(ring: SnapshotRing, device: Device, amount: number): void {
    const event = createEvent(ring, device);
    const delta = ring.counter
      ? amount
      : computeLogDelta(ring.daySums[event.day] ?? 0, amount);
    if (delta !== 0) {
      deviceSync.deliverEvent({...event, type: 'log', delta});
    }
  }

  function renderActions(ring: SnapshotRing): ReactElement {
    const {counter, step} = ring;
    return (
      <>
        <button onClick={() => logAmount(ring, 'widget', step)}>
          Widget +
        </button>
        <button onClick={() => logAmount(ring, 'voice', step)}>Siri +</button>
        <button onClick={() => logAmount(ring, 'watch', step)}>Watch +</button>
        <button onClick={() => logAmount(ring, 'watch', -step)}>Watch −</button>
        {counter && (
          <button
            onClick={() =>
              deviceSync.deliverEvent({
                ...createEvent(ring, 'watch'),
                type: 'reset',
                startValue: counter.startValue,
              })
            }>
            Watch reset
          </button>
        )}
      </>
    );
  }

  return (
    <PanelSection title="Widget or watch event">
      {selectedRing ? (
        <>
          <label>
            Ring
            <select
              value={selectedRing.id}
              onChange={event => setSelectedRingId(event.target.value)}>
              {manualRings.map(({id, name}) => (
                <option key={id} value={id}>
                  {name}
                </option>
              ))}
            </select>
          </label>
          {renderActions(selectedRing)}
        </>
      ) : (
        <p>Create a manual ring or a counter first.</p>
      )}
    </PanelSection>
  );
}
