import {useEffect, useState, type ReactElement} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {buyPro, restorePurchases} from '../../core/pro/billingThunks';
import {
  selectActiveBillingRequest,
  selectPaywallNotice,
} from '../../core/pro/proSlice';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {useServices} from '../../hooks/useServices';
import {useTheme} from '../../hooks/useTheme';
import {CARD_PADDING, RADII, SPACING} from '../../theme/metrics';

/** Returns `null` until the App Store answers, and if it cannot. */
function useLocalizedPrice(): string | null {
  const {billing} = useServices();
  const [price, setPrice] = useState<string | null>(null);
  useEffect(() => {
    billing.getLocalizedPrice().then(setPrice);
  }, [billing]);
  return price;
}

export function PurchaseControls(): ReactElement {
  const dispatch = useAppDispatch();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const price = useLocalizedPrice();
  const activeRequest = useAppSelector(selectActiveBillingRequest);
  const notice = useAppSelector(selectPaywallNotice);

  useEffect(() => {
    if (notice) {
      AccessibilityInfo.announceForAccessibility(notice.message);
    }
  }, [notice]);

  return (
    <View
      style={[
        styles.panel,
        {
          backgroundColor: colors.card,
          paddingBottom: Math.max(insets.bottom, SPACING.xs),
        },
      ]}>
      {notice ? (
        <Notice {...notice} />
      ) : (
        <AppText variant="caption" color="secondaryText" align="center">
          Circlet Pro is a one-time purchase.
        </AppText>
      )}
      <View>
        {/* Buy stays enabled without a price: the App Store's sheet shows it before charging. */}
        <Button
          label={price === null ? 'Buy Pro' : `Buy Pro for ${price}`}
          loading={activeRequest === 'purchase'}
          disabled={activeRequest === 'restore'}
          onPress={() => dispatch(buyPro())}
        />
        <Button
          label="Restore purchases"
          variant="plain"
          size="small"
          loading={activeRequest === 'restore'}
          disabled={activeRequest === 'purchase'}
          onPress={() => dispatch(restorePurchases())}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: SPACING.sm,
    paddingTop: SPACING.lg,
    paddingHorizontal: CARD_PADDING,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
});
