import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {RingArcData} from '../../components/NestedRings';
import {RingDiscCard} from '../../components/RingDiscCard';
import {summarizeCluster} from '../../domain/clusterSummary';
import type {DaySummary} from '../../domain/daySummary';
import {computeProgress} from '../../domain/progress';
import type {Ring} from '../../domain/ring';
import {OPACITY, SPACING} from '../../theme/metrics';
import {formatPercent} from '../../utils/formatNumber';

interface ClusterDiscCardProps {
  clusterName: string;
  rings: Ring[];
  daySummaries: DaySummary[];
  action: ReactNode;
  children: ReactNode;
}

function buildArc(
  {id, colorHex}: Ring,
  daySummaries: DaySummary[],
): RingArcData {
  const summary = daySummaries.find(({ringId}) => ringId === id);
  return {
    id,
    colorHex,
    progress: summary ? computeProgress(summary.value, summary.goal) : 0,
    opacity: summary?.active ? 1 : OPACITY.restDay,
  };
}

export function ClusterDiscCard({
  clusterName,
  rings,
  daySummaries,
  action,
  children,
}: ClusterDiscCardProps): ReactElement {
  const {completedCount, remainingCount, percent} =
    summarizeCluster(daySummaries);
  const isRestDay = percent === null && rings.length > 0;
  const centerText = isRestDay ? 'Rest' : formatPercent(percent ?? 0);
  return (
    <RingDiscCard
      rings={rings.map(ring => buildArc(ring, daySummaries))}
      centerText={centerText}
      accessibilityLabel={`${clusterName} progress`}
      spokenValue={centerText}
      left={{label: 'Closed', value: String(completedCount)}}
      right={{label: 'To go', value: String(remainingCount)}}
      action={action}
      cardStyle={styles.card}>
      {children}
    </RingDiscCard>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
