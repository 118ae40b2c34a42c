import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {SPACING} from '../../theme/metrics';
import {ProEmblem} from '../Paywall/ProEmblem';

interface ProCardProps {
  isPro: boolean;
  isRestoring: boolean;
  onUpgrade: () => void;
  onRestore: () => void;
}

export function ProCard({
  isPro,
  isRestoring,
  onUpgrade,
  onRestore,
}: ProCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.status}>
        <ProEmblem size={80} isOwned={isPro} />
        <View style={styles.titles}>
          <AppText role="heading" variant="title">
            {isPro ? 'You have Pro' : 'Free plan'}
          </AppText>
          <AppText color="secondaryText">
            {isPro
              ? 'Everything is unlocked. Thanks for your support.'
              : 'Pro adds unlimited rings, full history and challenges.'}
          </AppText>
        </View>
      </View>
      <View>
        {!isPro && <Button label="Get Circlet Pro" onPress={onUpgrade} />}
        <Button
          label="Restore purchases"
          variant="plain"
          size="small"
          loading={isRestoring}
          onPress={onRestore}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.lg, paddingBottom: SPACING.sm},
  status: {flexDirection: 'row', alignItems: 'center', gap: SPACING.lg},
  titles: {flex: 1},
});
