import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FeatureList, type Feature} from '../../components/FeatureList';
import {Logo} from '../../components/Logo';
import {Screen} from '../../components/Screen';
import {useAppNavigation} from '../../hooks/routes';
import {useServices} from '../../hooks/useServices';
import {BRAND_COLORS, LIGHT_COLORS} from '../../theme/colors';
import {RADII, SPACING} from '../../theme/metrics';
import {WhatsNewSheet} from '../WhatsNew/WhatsNewSheet';

const PRIVACY_FEATURES: Feature[] = [
  {
    icon: 'phone-portrait',
    iconColorHex: BRAND_COLORS.sky,
    title: 'Stored on your devices',
    subtitle: 'Rings work offline, with no account.',
  },
  {
    icon: 'lock-closed',
    iconColorHex: BRAND_COLORS.teal,
    title: 'Private until you share',
    subtitle: 'Only rings that you share or enter in a challenge are uploaded.',
  },
  {
    icon: 'eye-off',
    iconColorHex: BRAND_COLORS.magenta,
    title: 'No ads, no tracking',
    subtitle: 'Circlet is paid for by one-time Pro purchases.',
  },
];

export function AboutContainer(): ReactElement {
  const navigation = useAppNavigation();
  const {appVersion} = useServices();
  const [isWhatsNewVisible, setIsWhatsNewVisible] = useState(false);

  return (
    <Screen title="About" onBack={navigation.goBack}>
      <Card style={styles.identity}>
        <View style={styles.appIcon}>
          <Logo size={56} />
        </View>
        <View>
          <AppText variant="value" align="center">
            Circlet
          </AppText>
          <AppText color="secondaryText" align="center">
            Version {appVersion}
          </AppText>
        </View>
        <Button
          label="What’s new"
          icon="sparkles"
          variant="secondary"
          size="small"
          onPress={() => setIsWhatsNewVisible(true)}
        />
      </Card>
      <Card title="Your privacy">
        <FeatureList features={PRIVACY_FEATURES} />
      </Card>
      <Card title="Credits">
        <AppText color="secondaryText">
          Set in Poppins (SIL Open Font License), with icons from Ionicons (MIT
          License). Built with React Native.
        </AppText>
      </Card>
      <WhatsNewSheet
        visible={isWhatsNewVisible}
        version={appVersion}
        onClose={() => setIsWhatsNewVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: {alignItems: 'center'},
  appIcon: {
    padding: SPACING.lg,
    borderRadius: RADII.header,
    backgroundColor: LIGHT_COLORS.gradientStart,
  },
});
