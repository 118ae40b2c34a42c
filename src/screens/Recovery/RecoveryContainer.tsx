import type {ReactElement} from 'react';
import {getErrorMessage} from '../../../common/getErrorMessage';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import type {AppRuntime} from '../../core/createAppRuntime';
import {BRAND_COLORS} from '../../theme/colors';
import {RecoveryRestore} from '../YourData/RecoveryRestore';

interface RecoveryContainerProps {
  runtime: AppRuntime;
  error: unknown;
}

export function RecoveryContainer({
  runtime,
  error,
}: RecoveryContainerProps): ReactElement {
  return (
    <Screen title="Recovery">
      <Card>
        <EmptyState
          icon="alert"
          colorHex={BRAND_COLORS.amber}
          title="Circlet couldn’t open your data"
          message="Nothing was overwritten or deleted. Check that your iPhone has free space and that Circlet is up to date, then try again."
        />
        <Button label="Try again" onPress={runtime.load} />
        <RecoveryRestore runtime={runtime} />
      </Card>
      <Card title="Details for support">
        <AppText selectable color="secondaryText">
          {getErrorMessage(error)}
        </AppText>
      </Card>
    </Screen>
  );
}
