import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {IconBadge} from '../../components/IconBadge';
import {Notice} from '../../components/Notice';
import {selectAccountStatus} from '../../core/account/accountSlice';
import {useAppSelector} from '../../hooks/useAppSelector';
import {BRAND_COLORS} from '../../theme/colors';
import {SPACING} from '../../theme/metrics';
import {FriendsIllustration} from './FriendsIllustration';
import {SignInButton} from './SignInButton';

const BENEFITS = [
  {
    icon: 'people',
    colorHex: BRAND_COLORS.sky,
    text: 'See each other’s daily progress',
  },
  {
    icon: 'trophy',
    colorHex: BRAND_COLORS.amber,
    text: 'Compete in friendly challenges',
  },
  {
    icon: 'lock-closed',
    colorHex: BRAND_COLORS.teal,
    text: 'Share only the rings you choose',
  },
] as const;

export function SignInCard(): ReactElement {
  const isExpired = useAppSelector(selectAccountStatus) === 'expired';
  return (
    <Card>
      <FriendsIllustration />
      <AppText role="heading" variant="title" align="center">
        {isExpired ? 'Sign in again' : 'Close your rings together'}
      </AppText>
      {isExpired ? (
        <Notice message="You’ve been signed out. Your rings are safe, and your friends will catch up once you’re back." />
      ) : (
        <View style={styles.benefits}>
          {BENEFITS.map(({icon, colorHex, text}) => (
            <View key={icon} style={styles.benefit}>
              <IconBadge icon={icon} colorHex={colorHex} />
              <AppText style={styles.benefitText}>{text}</AppText>
            </View>
          ))}
        </View>
      )}
      <SignInButton />
      <AppText variant="caption" color="secondaryText" align="center">
        Your rings always work without an account.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  benefits: {
    alignSelf: 'center',
    maxWidth: '100%',
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
  },
  benefit: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  benefitText: {flexShrink: 1},
});
