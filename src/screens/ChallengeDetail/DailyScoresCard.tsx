import {useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {Challenge} from '../../../common/api/challenges';
import type {Day} from '../../../common/day';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {
  listStandings,
  type HeadToHead,
  type Standing,
} from '../../domain/challenges/standings';
import {useTheme} from '../../hooks/useTheme';
import {CARD_PADDING, SPACING} from '../../theme/metrics';
import {getStandingColor} from '../Challenges/challengeArcs';
import {formatShortNames} from '../Challenges/challengeText';
import {DailyBars} from './DailyBars';

interface DailyScoresCardProps {
  challenge: Challenge;
  headToHead: HeadToHead;
  today: Day;
}

/** Compares the viewer's days with those of one opponent at a time. */
export function DailyScoresCard({
  challenge,
  headToHead: {viewer, opponent: leadingOpponent},
  today,
}: DailyScoresCardProps): ReactElement {
  const {getRingColor} = useTheme();
  const [selectedId, setSelectedId] = useState<string>();
  const opponents = listStandings(challenge, viewer.userId).filter(
    ({isViewer}) => !isViewer,
  );
  const opponent =
    opponents.find(({userId}) => userId === selectedId) ?? leadingOpponent;
  const sides = [opponent, viewer];

  function renderLegendItem(side: Standing): ReactElement {
    const backgroundColor = getRingColor(
      getStandingColor(side, challenge.colorHex),
    );
    return (
      <View key={side.userId} style={styles.legendItem}>
        <View style={[styles.swatch, {backgroundColor}]} />
        <AppText
          variant={side.isViewer ? 'captionStrong' : 'caption'}
          color={side.isViewer ? 'text' : 'secondaryText'}
          style={styles.legendName}>
          {formatShortNames(challenge, [side], viewer.userId)}
        </AppText>
      </View>
    );
  }

  return (
    <Card title="Day by day">
      {opponents.length > 1 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.chipBar}
          contentContainerStyle={styles.chips}>
          {opponents.map(candidate => (
            <Chip
              key={candidate.userId}
              role="radio"
              label={formatShortNames(challenge, [candidate], viewer.userId)}
              accessibilityLabel={`Compare with ${candidate.displayName}`}
              selected={candidate.userId === opponent.userId}
              onPress={() => setSelectedId(candidate.userId)}
            />
          ))}
        </ScrollView>
      )}
      <DailyBars challenge={challenge} sides={sides} today={today} />
      <View aria-hidden style={styles.legend}>
        {sides.map(renderLegendItem)}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chipBar: {marginHorizontal: -CARD_PADDING},
  chips: {gap: SPACING.sm, paddingHorizontal: CARD_PADDING},
  legend: {flexDirection: 'row', justifyContent: 'center', gap: SPACING.lg},
  legendItem: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  legendName: {flexShrink: 1},
  swatch: {width: 10, height: 10, borderRadius: 3},
});
