import {useCallback, useEffect, type ReactElement} from 'react';
import {
  selectSettings,
  settingsChanged,
} from '../../core/settings/settingsSlice';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useServices} from '../../hooks/useServices';
import {WhatsNewSheet} from './WhatsNewSheet';

/** Shows the release notes after an update, until the user dismisses them. */
export function WhatsNewContainer(): ReactElement {
  const dispatch = useAppDispatch();
  const {appVersion} = useServices();
  const {lastSeenVersion} = useAppSelector(selectSettings);
  const isFirstLaunch = lastSeenVersion === null;

  const storeVersion = useCallback(() => {
    dispatch(settingsChanged({lastSeenVersion: appVersion}));
  }, [dispatch, appVersion]);

  useEffect(() => {
    if (isFirstLaunch) {
      storeVersion();
    }
  }, [isFirstLaunch, storeVersion]);

  return (
    <WhatsNewSheet
      visible={!isFirstLaunch && lastSeenVersion !== appVersion}
      version={appVersion}
      onClose={storeVersion}
    />
  );
}
