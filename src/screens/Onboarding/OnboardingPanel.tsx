import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {SCREEN_MARGIN, SPACING} from '../../theme/metrics';
import {IllustrationCanvas} from './IllustrationCanvas';

interface OnboardingPanelProps {
  illustration: ReactNode;
  title: string;
  message: string;
  children?: ReactNode;
}

export function OnboardingPanel({
  illustration,
  title,
  message,
  children,
}: OnboardingPanelProps): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}>
      <IllustrationCanvas>{illustration}</IllustrationCanvas>
      <Card style={styles.card}>
        <AppText role="heading" variant="value" align="center">
          {title}
        </AppText>
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
        {children}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN},
  card: {gap: SPACING.sm},
});
