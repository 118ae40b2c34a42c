import {useState, type ReactElement} from 'react';
import type {Challenge} from '../../../common/api/challenges';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {selectChallenge} from '../../core/challenges/challengeSelectors';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {useGetChallengesQuery} from '../../services/challenges.api';
import {FirstLoadCard} from '../CacheStatus/FirstLoadCard';
import {OfflineNotice} from '../CacheStatus/OfflineNotice';
import {ChallengeCards} from './ChallengeCards';

interface ChallengeDetailProps {
  challengeId: string;
  onBack: () => void;
}

export function ChallengeDetail({
  challengeId,
  onBack,
}: ChallengeDetailProps): ReactElement {
  const query = useGetChallengesQuery();
  useRefetchOnFocus(query.refetch);
  // Keeps the content in place while the screen animates out.
  const [leftChallenge, setLeftChallenge] = useState<Challenge>();
  const challenge =
    useAppSelector(state => selectChallenge(state, challengeId)) ??
    leftChallenge;

  if (challenge === undefined) {
    return (
      <Screen title="Challenge" onBack={onBack}>
        {query.error || query.isFetching ? (
          <FirstLoadCard subject="this challenge" query={query} />
        ) : (
          <Card>
            <EmptyState
              icon="flag"
              title="Challenge not available"
              message="The invitation has expired, or you’re no longer taking part."
              action={{label: 'Go back', onPress: onBack}}
            />
          </Card>
        )}
      </Screen>
    );
  }
  return (
    <Screen title="Challenge" onBack={onBack} onRefresh={query.refetch}>
      <ChallengeCards
        challenge={challenge}
        notice={
          query.error && (
            <OfflineNotice tag="Challenges" onRetry={query.refetch} />
          )
        }
        onLeft={() => {
          setLeftChallenge(challenge);
          onBack();
        }}
      />
    </Screen>
  );
}
