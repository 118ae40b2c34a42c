import type {ReactElement} from 'react';
import {BottomSheet} from '../../components/BottomSheet';
import {Button} from '../../components/Button';
import {FeatureList} from '../../components/FeatureList';
import {RELEASE_NOTES} from './releaseNotes';

interface WhatsNewSheetProps {
  visible: boolean;
  version: string;
  onClose: () => void;
}

export function WhatsNewSheet({
  visible,
  version,
  onClose,
}: WhatsNewSheetProps): ReactElement {
  return (
    <BottomSheet
      visible={visible}
      title={`What’s new in ${version}`}
      onClose={onClose}>
      <FeatureList features={RELEASE_NOTES} />
      <Button label="Continue" onPress={onClose} />
    </BottomSheet>
  );
}
