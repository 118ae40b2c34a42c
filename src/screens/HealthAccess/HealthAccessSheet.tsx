import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {openSystemSettings} from '../../core/links/linkThunks';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {HealthAccessSteps} from './HealthAccessSteps';

interface HealthAccessSheetProps {
  visible: boolean;
  title: string;
  message: string;
  onClose: () => void;
}

/** Explains how to change the Health permissions, which only the Settings app can do. */
export function HealthAccessSheet({
  message,
  ...sheetProps
}: HealthAccessSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <BottomSheet {...sheetProps}>
      <AppText color="secondaryText">{message}</AppText>
      <HealthAccessSteps />
      <Button
        label="Open Settings"
        onPress={() => dispatch(openSystemSettings())}
      />
    </BottomSheet>
  );
}
