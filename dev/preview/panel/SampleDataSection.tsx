import type {ReactElement} from 'react';
import {loadSampleData} from '../../sampleData/loadSampleData';
import {PanelSection} from './PanelSection';
import type {SectionProps} from './PanelSection';

export function SampleDataSection({
  services,
  store,
}: SectionProps): ReactElement {
  return (
    <PanelSection title="Sample data" initiallyOpen>
      <p>Replaces this phone’s rings and unlocks Pro.</p>
      <button onClick={() => loadSampleData('typical', store, services)}>
        Six months of history
      </button>
      <button onClick={() => loadSampleData('stress', store, services)}>
        Layout stress set
      </button>
    </PanelSection>
  );
}
