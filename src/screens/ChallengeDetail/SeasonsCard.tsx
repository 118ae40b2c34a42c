import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {Challenge, SeasonResult} from '../../../common/api/challenges';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {useTheme} from '../../hooks/useTheme';
import {BRAND_COLORS} from '../../theme/colors';
import {SPACING} from '../../theme/metrics';
import {formatDayRange} from '../../utils/formatHistory';
import {describeWinners} from '../Challenges/challengeText';

interface SeasonsCardProps {
  challenge: Challenge;
  viewerId: string | null;
}

export function SeasonsCard({
  challenge,
  viewerId,
}: SeasonsCardProps): ReactElement {
  const {colors} = useTheme();

  function renderResult(result: SeasonResult): ReactElement {
    const {season, winnerIds} = result;
    const isViewerWinner = winnerIds.some(winnerId => winnerId === viewerId);
    return (
      <ListRow
        key={season}
        icon={isViewerWinner ? 'trophy' : 'flag'}
        iconColorHex={
          isViewerWinner ? BRAND_COLORS.amber : colors.secondaryText
        }
        title={describeWinners(challenge, winnerIds, viewerId)}
        subtitle={`Season ${season} · ${formatDayRange(result)}`}
      />
    );
  }

  return (
    <Card title="Past seasons" style={styles.card}>
      <RowGroup>{challenge.results.map(renderResult)}</RowGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.xs, paddingBottom: SPACING.md},
});
