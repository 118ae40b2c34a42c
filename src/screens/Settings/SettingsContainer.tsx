import type {ReactElement} from 'react';
import {ListRow} from '../../components/ListRow';
import {RowCard} from '../../components/RowCard';
import {Screen} from '../../components/Screen';
import {selectProfile} from '../../core/account/accountSelectors';
import {selectIsSignedIn} from '../../core/account/accountSlice';
import {openWebPage} from '../../core/links/linkThunks';
import {restorePurchases} from '../../core/pro/billingThunks';
import {selectActiveBillingRequest} from '../../core/pro/proSlice';
import {requirePro} from '../../core/pro/proThunks';
import {selectIsPro} from '../../core/settings/settingsSlice';
import {useAppNavigation} from '../../hooks/routes';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useAppSelector} from '../../hooks/useAppSelector';
import {BRAND_COLORS} from '../../theme/colors';
import {HealthPermissionsRow} from './HealthPermissionsRow';
import {ProCard} from './ProCard';
import {WeeklySummaryRow} from './WeeklySummaryRow';

export function SettingsContainer(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const profile = useAppSelector(selectProfile);
  const isPro = useAppSelector(selectIsPro);
  const activeBillingRequest = useAppSelector(selectActiveBillingRequest);

  return (
    <Screen title="Settings">
      <ProCard
        isPro={isPro}
        isRestoring={activeBillingRequest === 'restore'}
        onUpgrade={() => dispatch(requirePro('settings'))}
        onRestore={() => dispatch(restorePurchases())}
      />
      <RowCard>
        <ListRow
          icon="person"
          title="Account"
          subtitle={
            isSignedIn ? profile?.displayName : 'Sign in to add friends'
          }
          onPress={() => navigation.navigate('Account')}
        />
        <ListRow
          icon="archive"
          iconColorHex={BRAND_COLORS.teal}
          title="Your data"
          subtitle="Back up, restore or import"
          onPress={() => navigation.navigate('YourData')}
        />
        <HealthPermissionsRow />
        <WeeklySummaryRow />
      </RowCard>
      <RowCard>
        <ListRow
          icon="help-buoy"
          title="Help and support"
          onPress={() => dispatch(openWebPage('support'))}
        />
        <ListRow
          icon="shield-checkmark"
          title="Privacy policy"
          onPress={() => dispatch(openWebPage('privacy'))}
        />
        <ListRow
          icon="information-circle"
          title="About Circlet"
          onPress={() => navigation.navigate('About')}
        />
      </RowCard>
    </Screen>
  );
}
