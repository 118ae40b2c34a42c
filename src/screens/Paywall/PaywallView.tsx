import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {FeatureList} from '../../components/FeatureList';
import {GradientBackground} from '../../components/GradientBackground';
import {IconButton} from '../../components/IconButton';
import type {PaywallReason} from '../../core/pro/proSlice';
import {useTheme} from '../../hooks/useTheme';
import {RADII, SCREEN_MARGIN, SPACING} from '../../theme/metrics';
import {PAYWALL_HEADLINES, PRO_BENEFITS} from './paywallContent';
import {ProEmblem} from './ProEmblem';

interface PaywallViewProps {
  reason: PaywallReason;
  onClose: () => void;
  /** Stays visible below the scrolling content. */
  footer: ReactNode;
}

const MIN_WINDOW_HEIGHT_FOR_LARGE_EMBLEM = 800;

export function PaywallView({
  reason,
  onClose,
  footer,
}: PaywallViewProps): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {height: windowHeight} = useWindowDimensions();
  const {title, message} = PAYWALL_HEADLINES[reason];
  const emblemSize =
    windowHeight >= MIN_WINDOW_HEIGHT_FOR_LARGE_EMBLEM ? 176 : 108;
  const discRadius = emblemSize / 2 + SPACING.sm;

  return (
    <GradientBackground style={{paddingTop: insets.top}}>
      <View style={[styles.closeButton, {top: insets.top + SPACING.sm}]}>
        <IconButton icon="close" accessibilityLabel="Close" onPress={onClose} />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        <View style={[styles.disc, {backgroundColor: colors.card}]}>
          <ProEmblem size={emblemSize} isOwned={false} />
        </View>
        <Card
          style={[
            styles.card,
            {marginTop: -discRadius, paddingTop: discRadius + SPACING.xs},
          ]}>
          <View>
            <AppText role="heading" variant="value" align="center">
              {title}
            </AppText>
            <AppText color="secondaryText" align="center">
              {message}
            </AppText>
          </View>
          <FeatureList features={PRO_BENEFITS} />
        </Card>
      </ScrollView>
      {footer}
    </GradientBackground>
  );
}

const styles = StyleSheet.create({
  closeButton: {position: 'absolute', right: SPACING.lg, zIndex: 1},
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
  },
  disc: {
    zIndex: 1,
    alignSelf: 'center',
    padding: SPACING.sm,
    borderRadius: RADII.pill,
  },
  card: {paddingBottom: SPACING.md},
});
