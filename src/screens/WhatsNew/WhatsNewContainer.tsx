import type {ReactElement} from 'react';
import {
  selectSettings,
  settingsChanged,
} from '../../core/settings/settingsSlice';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useServices} from '../../hooks/useServices';
import {WhatsNewSheet} from './WhatsNewSheet';

/** Shows the release notes after an update. Onboarding stores the first `lastSeenVersion`. */
export function WhatsNewContainer(): ReactElement {
  const dispatch = useAppDispatch();
  const {appVersion} = useServices();
  const lastSeenVersion = useAppSelector(
    state => selectSettings(state).lastSeenVersion,
  );
  return (
    <WhatsNewSheet
      visible={lastSeenVersion !== appVersion}
      version={appVersion}
      onClose={() => dispatch(settingsChanged({lastSeenVersion: appVersion}))}
    />
  );
}
