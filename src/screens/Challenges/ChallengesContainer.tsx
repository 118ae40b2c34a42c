import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {selectChallenges} from '../../core/challenges/challengeSelectors';
import {useAppNavigation} from '../../hooks/routes';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {useTheme} from '../../hooks/useTheme';
import {useGetChallengesQuery} from '../../services/challenges.api';
import {BRAND_COLORS} from '../../theme/colors';
import {FirstLoadCard} from '../CacheStatus/FirstLoadCard';
import {OfflineNotice} from '../CacheStatus/OfflineNotice';
import {useParticipationModals} from '../ChallengeEntry/useParticipationModals';
import {ChallengeList} from './ChallengeList';

export function ChallengesContainer(): ReactElement {
  const {isDark} = useTheme();
  const navigation = useAppNavigation();
  const query = useGetChallengesQuery();
  useRefetchOnFocus(query.refetch);
  const challenges = useAppSelector(selectChallenges);
  const {modals, openEntrySheet, openLeaveDialog} = useParticipationModals();
  const createAction = {
    label: 'New challenge',
    onPress: () => navigation.navigate('ChallengeEditor'),
  };

  if (challenges === undefined) {
    return (
      <ScreenScrollView>
        <FirstLoadCard subject="your challenges" query={query} />
      </ScreenScrollView>
    );
  }
  return (
    <ScreenScrollView onRefresh={query.refetch}>
      {query.error && (
        <OfflineNotice tag="Challenges" onRetry={query.refetch} />
      )}
      {challenges.length === 0 ? (
        <Card>
          <EmptyState
            icon="trophy"
            colorHex={BRAND_COLORS.amber}
            title="No challenges yet"
            message="Pick a ring and invite your friends. Whoever logs the most wins."
            action={createAction}
          />
        </Card>
      ) : (
        <Button
          icon="add"
          variant={isDark ? 'translucent' : 'inverse'}
          {...createAction}
        />
      )}
      <ChallengeList
        challenges={challenges}
        onAccept={openEntrySheet}
        onDecline={openLeaveDialog}
      />
      {modals}
    </ScreenScrollView>
  );
}
