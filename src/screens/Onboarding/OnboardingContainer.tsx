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

interface OnboardingContainerProps {
  /** Called just before onboarding is marked complete. */
  onClusterCreated: (clusterId: string) => void;
}

export function OnboardingContainer({
  onClusterCreated,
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

  return (
    <OnboardingView
      permissionRows={<PermissionRowsContainer />}
      isCreating={isCreating}
      onCreateCluster={finishWithCluster}
      onSkip={() => dispatch(completeOnboarding())}
    />
  );
}
