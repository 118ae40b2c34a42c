import {useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../../components/Button';
import {GradientBackground} from '../../components/GradientBackground';
import {ListRow} from '../../components/ListRow';
import {PageDots} from '../../components/PageDots';
import {RowGroup} from '../../components/RowGroup';
import {Wordmark} from '../../components/Wordmark';
import type {ClusterKind} from '../../domain/ring';
import {useNativeViews} from '../../hooks/useNativeViews';
import {SPACING} from '../../theme/metrics';
import {ClustersIllustration} from './ClustersIllustration';
import {DevicesIllustration} from './DevicesIllustration';
import {OnboardingPanel} from './OnboardingPanel';
import {RingsIllustration} from './RingsIllustration';

interface OnboardingViewProps {
  permissionRows: ReactNode;
  isCreating: boolean;
  onCreateCluster: (kind: ClusterKind) => void;
  onRestore: () => void;
  onSkip: () => void;
}

const PANEL_COUNT = 3;

export function OnboardingView({
  permissionRows,
  isCreating,
  onCreateCluster,
  onRestore,
  onSkip,
}: OnboardingViewProps): ReactElement {
  const {Pager} = useNativeViews();
  const insets = useSafeAreaInsets();
  const [pageIndex, setPageIndex] = useState(0);
  const [kind, setKind] = useState<ClusterKind>('daily');

  return (
    <GradientBackground>
      <View style={[styles.topBar, {marginTop: insets.top}]}>
        <Wordmark />
        <Button
          label="Skip"
          variant="translucent"
          size="small"
          disabled={isCreating}
          onPress={onSkip}
        />
      </View>
      <Pager pageIndex={pageIndex} onPageChange={setPageIndex}>
        <OnboardingPanel
          key="rings"
          illustration={<RingsIllustration />}
          title="A ring for anything"
          message="Water, pushups, pages. Set a daily goal, tap to log, and close your rings to build a streak, on your own or with friends.">
          <Button
            label="Restore or import"
            variant="plain"
            size="small"
            onPress={onRestore}
            style={styles.restoreButton}
          />
        </OnboardingPanel>
        <OnboardingPanel
          key="devices"
          illustration={<DevicesIllustration />}
          title="Log from anywhere"
          message="Use a widget, your watch or Siri. Health and notifications are optional.">
          {permissionRows}
        </OnboardingPanel>
        <OnboardingPanel
          key="clusters"
          illustration={<ClustersIllustration />}
          title="Start with a cluster"
          message="A cluster is a group of rings or counters. What will you track first?">
          <RowGroup>
            <ListRow
              icon="sunny"
              title="Daily rings"
              subtitle="Goals that restart each day"
              checked={kind === 'daily'}
              onPress={() => setKind('daily')}
            />
            <ListRow
              icon="dice"
              title="Session counters"
              subtitle="Scores and sets that you reset"
              checked={kind === 'session'}
              onPress={() => setKind('session')}
            />
          </RowGroup>
        </OnboardingPanel>
      </Pager>
      <View
        style={[
          styles.footer,
          {paddingBottom: Math.max(insets.bottom, SPACING.lg)},
        ]}>
        <PageDots pageCount={PANEL_COUNT} pageIndex={pageIndex} />
        {pageIndex < PANEL_COUNT - 1 ? (
          <Button
            label="Continue"
            onPress={() => setPageIndex(pageIndex + 1)}
          />
        ) : (
          <Button
            label="Create my first cluster"
            loading={isCreating}
            onPress={() => onCreateCluster(kind)}
          />
        )}
      </View>
    </GradientBackground>
  );
}

const styles = StyleSheet.create({
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  restoreButton: {marginBottom: -SPACING.md},
  footer: {
    gap: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingHorizontal: SPACING.xl,
  },
});
