import type {ReactElement} from 'react';
import type {Challenge, SeasonResult} from '../../../common/api/challenges';
import {ListRow} from '../../components/ListRow';
import {RowCard} from '../../components/RowCard';
import {useTheme} from '../../hooks/useTheme';
import {BRAND_COLORS} from '../../theme/colors';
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
    <RowCard title="Past seasons">
      {challenge.results.map(renderResult)}
    </RowCard>
  );
}
