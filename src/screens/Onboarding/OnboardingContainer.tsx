import {useState} from 'react';
import type {ReactElement} from 'react';
import {
  completeOnboarding,
  createFirstCluster,
} from '../../core/onboarding/onboardingThunks';
import type {ClusterKind} from '../../domain/ring';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {OnboardingView} from './OnboardingView';
import {PermissionRowsContainer} from './PermissionRowsContainer';

/** Each callback runs just before onboarding is marked complete. */
interface OnboardingContainerProps {
  onClusterCreated: (clusterId: string) => void;
  onRestoreRequested: () => void;
}

export function OnboardingContainer({
  onClusterCreated,
  onRestoreRequested,
}: OnboardingContainerProps): ReactElement {
  const dispatch = useAppDispatch();
  const [isCreating, setIsCreating] = useState(false);

  async function finishWithCluster(kind: ClusterKind): Promise<void> {
    setIsCreating(true);
    const clusterId = await dispatch(createFirstCluster(kind));
    setIsCreating(false);
    if (clusterId !== null) {
      onClusterCreated(clusterId);
      dispatch(completeOnboarding());
    }
  }

  function finishWithRestore(): void {
    onRestoreRequested();
    dispatch(completeOnboarding());
  }

  return (
    <OnboardingView
      permissionRows={<PermissionRowsContainer />}
      isCreating={isCreating}
      onCreateCluster={finishWithCluster}
      onRestore={finishWithRestore}
      onSkip={() => dispatch(completeOnboarding())}
    />
  );
}
