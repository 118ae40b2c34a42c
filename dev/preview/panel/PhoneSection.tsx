import type {ReactElement} from 'react';
import {DEFAULT_PHONE_NAME} from '../startPhone';
import type {Phone} from '../startPhone';
import {PanelSection} from './PanelSection';

function failWriteStatement(sql: string): void {
  if (/^\s*(INSERT|UPDATE|DELETE)/.test(sql)) {
    throw new Error('database or disk is full');
  }
}

export function PhoneSection({phone}: {phone: Phone}): ReactElement {
  const {database} = phone.services;
  const otherPhoneName =
    phone.name === DEFAULT_PHONE_NAME ? 'second' : DEFAULT_PHONE_NAME;

  async function resetPhone(): Promise<void> {
    await phone.eraseData();
    window.parent.location.reload();
  }

  return (
    <PanelSection title={`Phone: ${phone.name}`} initiallyOpen>
      <p>
        Each <code>?phone=NAME</code> has its own data.{' '}
        <a href={`/?phone=${otherPhoneName}`} target="_blank">
          Open another phone
        </a>
      </p>
      <label>
        Storage is full
        <input
          type="checkbox"
          checked={database.onStatement !== undefined}
          onChange={({target}) => {
            database.onStatement = target.checked
              ? failWriteStatement
              : undefined;
          }}
        />
      </label>
      <button onClick={resetPhone}>Reset to first launch</button>
    </PanelSection>
  );
}
