import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {HealthMetric} from '../../../common/ringSource';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {requestHealthAccess} from '../../core/health/healthThunks';
import {HEALTH_METRIC_DETAILS} from '../../domain/healthMetrics';
import {useAppDispatch} from '../../hooks/useAppDispatch';
import {useTheme} from '../../hooks/useTheme';
import type {HealthUnavailability} from '../../services/HealthService';
import {HealthAccessSheet} from './HealthAccessSheet';

interface HealthAccessLinkProps {
  metric: HealthMetric;
  unavailability: HealthUnavailability;
}

interface Explanation {
  icon: IconName;
  label: string;
  title: string;
  message: string;
}

function explainUnavailability({
  metric,
  unavailability,
}: HealthAccessLinkProps): Explanation {
  const metricName = HEALTH_METRIC_DETAILS[metric].label.toLowerCase();
  return unavailability === 'denied'
    ? {
        icon: 'lock-closed',
        label: 'No access – open Settings',
        title: 'Allow Health access',
        message: `Circlet isn’t allowed to read your ${metricName}, or Health has no data yet.`,
      }
    : {
        icon: 'watch',
        label: 'Needs a watch',
        title: 'No watch data yet',
        message: `Apple Watch records your ${metricName}, and Circlet found none in the last 30 days. If you wear one, check that Circlet has access.`,
      };
}

export function HealthAccessLink(props: HealthAccessLinkProps): ReactElement {
  const dispatch = useAppDispatch();
  const {colors} = useTheme();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {icon, label, title, message} = explainUnavailability(props);

  async function openSheet(): Promise<void> {
    // Settings lists a metric only after the app has requested it.
    await dispatch(requestHealthAccess([props.metric]));
    setIsSheetVisible(true);
  }

  return (
    <>
      <Touchable
        accessibilityLabel={label}
        onPress={openSheet}
        style={styles.link}>
        <Icon name={icon} size={14} color={colors.warning} />
        <AppText variant="captionStrong" color="warning" style={styles.label}>
          {label}
        </AppText>
        <Icon name="chevron-forward" size={12} color={colors.warning} />
      </Touchable>
      <HealthAccessSheet
        visible={isSheetVisible}
        title={title}
        message={message}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  link: {flexDirection: 'row', alignItems: 'center', gap: 5},
  label: {flexShrink: 1},
});
