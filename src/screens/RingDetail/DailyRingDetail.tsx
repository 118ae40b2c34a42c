import type {ReactElement} from 'react';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {RowCard} from '../../components/RowCard';
import {Screen} from '../../components/Screen';
import type {Ring} from '../../domain/ring';
import type {RingProgress} from '../../domain/ringProgress';
import {useAppNavigation} from '../../hooks/routes';
import {ProgressCardContainer} from '../ProgressCard/ProgressCardContainer';
import {RecentDaysContainer} from '../RecentDays/RecentDaysContainer';
import {ShareRingContainer} from '../ShareRing/ShareRingContainer';
import {TakeBreakRow} from '../TakeBreak/TakeBreakRow';
import {BadgesCard} from './BadgesCard';
import {EntriesContainer} from './EntriesContainer';
import {StreakStatistics} from './StreakStatistics';
import {TodayCard} from './TodayCard';

interface DailyRingDetailProps {
  ring: Ring;
  progress: RingProgress;
}

export function DailyRingDetail({
  ring,
  progress,
}: DailyRingDetailProps): ReactElement {
  const navigation = useAppNavigation();
  const {id: ringId, archived} = ring;
  const streakStatistics = (
    <StreakStatistics streak={progress.streak} colorHex={ring.colorHex} />
  );

  function openHistory(): void {
    navigation.navigate('HistoryTab', {
      screen: 'History',
      params: {ringId},
      pop: true,
    });
  }

  return (
    <Screen
      title={ring.name}
      onBack={navigation.goBack}
      headerAction={
        !archived && (
          <IconButton
            icon="pencil"
            accessibilityLabel="Edit ring"
            variant="translucent"
            onPress={() => navigation.navigate('RingEditor', {ringId})}
          />
        )
      }>
      {archived ? (
        <Card>
          <Notice
            icon="archive"
            title="This ring is archived"
            message="Its history is kept, and its streak continues when you restore it."
            action={{
              label: 'Manage rings',
              onPress: () => navigation.navigate('ManageRings'),
            }}
          />
          {streakStatistics}
        </Card>
      ) : (
        <TodayCard ring={ring} today={progress.today}>
          {streakStatistics}
        </TodayCard>
      )}
      {!archived && ring.source === 'manual' && (
        <EntriesContainer ring={ring} progress={progress} />
      )}
      <RecentDaysContainer ring={ring} />
      <BadgesCard
        badges={progress.badges}
        streakLength={progress.streak.current}
      />
      <RowCard>
        {!archived && <ShareRingContainer ringId={ringId} />}
        {!archived && <ProgressCardContainer ring={ring} progress={progress} />}
        {!archived && (
          <TakeBreakRow
            colorHex={ring.colorHex}
            onPress={() => navigation.navigate('TakeBreak', {ringId})}
          />
        )}
        <ListRow
          icon="calendar"
          iconColorHex={ring.colorHex}
          title="View history"
          subtitle="See and edit past days"
          onPress={openHistory}
        />
      </RowCard>
    </Screen>
  );
}
