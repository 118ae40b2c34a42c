import type {ReactElement, ReactNode} from 'react';
import type {AppStore} from '../../../src/core/storeTypes';
import type {FakeServices} from '../../fakes/createFakeServices';

/** The props of each section of the control panel. */
export interface SectionProps {
  services: FakeServices;
  store: AppStore;
}

interface PanelSectionProps {
  title: string;
  initiallyOpen?: boolean;
  children: ReactNode;
}

export function PanelSection({
  title,
  initiallyOpen,
  children,
}: PanelSectionProps): ReactElement {
  return (
    <details open={initiallyOpen}>
      <summary>{title}</summary>
      <div className="section-content">{children}</div>
    </details>
  );
}
