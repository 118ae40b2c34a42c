import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {BadgeMedal} from '../../components/BadgeMedal';
import {Card} from '../../components/Card';
import type {Badge} from '../../domain/ringProgress';
import {BADGE_MILESTONES} from '../../domain/streak';
import {SPACING} from '../../theme/metrics';
import {formatCount} from '../../utils/formatNumber';

interface BadgesCardProps {
  badges: Badge[];
  streakLength: number;
}

export function BadgesCard({
  badges,
  streakLength,
}: BadgesCardProps): ReactElement {
  const earnedMilestones = badges.map(badge => badge.milestone);
  const nextMilestone = BADGE_MILESTONES.find(
    milestone => !earnedMilestones.includes(milestone),
  );
  return (
    <Card
      title="Badges"
      accessory={
        <AppText color="secondaryText">
          {badges.length} of {BADGE_MILESTONES.length}
        </AppText>
      }>
      <View style={styles.grid}>
        {BADGE_MILESTONES.map(milestone => {
          const isEarned = earnedMilestones.includes(milestone);
          return (
            <View
              key={milestone}
              accessible
              role="img"
              accessibilityLabel={`${milestone}-day badge, ${isEarned ? 'earned' : 'locked'}`}
              style={styles.badge}>
              <BadgeMedal milestone={milestone} earned={isEarned} size={76} />
              <AppText
                variant="captionStrong"
                color={isEarned ? 'text' : 'secondaryText'}
                align="center">
                {formatCount(milestone, 'day')}
              </AppText>
            </View>
          );
        })}
      </View>
      <AppText color="secondaryText" align="center">
        {nextMilestone === undefined
          ? 'You’ve earned every badge.'
          : `${formatCount(nextMilestone - streakLength, 'more day')} to your next badge`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.lg},
  badge: {width: '33.3%', alignItems: 'center', gap: SPACING.xs},
});
