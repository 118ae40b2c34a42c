import {useEffect, useReducer, useSyncExternalStore} from 'react';
import type {ReactElement} from 'react';
import type {Phone} from '../startPhone';
import {AccountSection} from './AccountSection';
import {ClockSection} from './ClockSection';
import {DeviceSection} from './DeviceSection';
import {HealthSection} from './HealthSection';
import {NotificationSection} from './NotificationSection';
import type {SectionProps} from './PanelSection';
import {PhoneSection} from './PhoneSection';
import {PurchaseSection} from './PurchaseSection';
import {SampleDataSection} from './SampleDataSection';

const RENDER_INTERVAL_MS = 1000;

const SECTIONS: ((props: SectionProps) => ReactElement | null)[] = [
  SampleDataSection,
  ClockSection,
  AccountSection,
  HealthSection,
  PurchaseSection,
  NotificationSection,
  DeviceSection,
];

export function ControlPanel({phone}: {phone: Phone}): ReactElement {
  const {runtime, services} = phone;
  const state = useSyncExternalStore(runtime.subscribe, runtime.getState);

  // The fakes' fields are not observable, so render after each input and on a timer.
  const [, requestRender] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(requestRender, RENDER_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <div onClick={requestRender} onChange={requestRender}>
      <h1>Circlet preview</h1>
      {state.status === 'ready' &&
        SECTIONS.map(Section => (
          <Section key={Section.name} services={services} store={state.store} />
        ))}
      <PhoneSection phone={phone} />
    </div>
  );
}
