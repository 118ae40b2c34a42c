import type {ReactElement} from 'react';
import type {HealthMetric} from '../../../common/ringSource';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {HEALTH_METRIC_DETAILS} from '../../domain/healthMetrics';

interface HealthConsentDialogProps {
  visible: boolean;
  metric: HealthMetric;
  /** Who will see the totals, such as `your friends`. */
  audience: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function HealthConsentDialog({
  metric,
  audience,
  ...dialogProps
}: HealthConsentDialogProps): ReactElement {
  const metricName = HEALTH_METRIC_DETAILS[metric].label.toLowerCase();
  return (
    <ConfirmDialog
      title="Share Health data?"
      message={`Circlet will upload your daily total of ${metricName} from Apple Health, and show it to ${audience}. You can stop at any time.`}
      confirmLabel="Share"
      cancelLabel="Not now"
      {...dialogProps}
    />
  );
}
