import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {SPACING} from '../theme/metrics';
import {Card} from './Card';
import {RowGroup} from './RowGroup';

interface RowCardProps {
  title?: string;
  accessory?: ReactNode;
  children: ReactNode;
}

/** A card of separated rows, which supply most of its vertical padding. */
export function RowCard({
  title,
  accessory,
  children,
}: RowCardProps): ReactElement {
  return (
    <Card
      title={title}
      accessory={accessory}
      style={[styles.card, title === undefined && styles.untitled]}>
      <RowGroup>{children}</RowGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.xs, paddingBottom: SPACING.sm},
  untitled: {paddingTop: SPACING.sm},
});
