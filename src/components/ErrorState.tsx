import type {ReactElement} from 'react';
import {BRAND_COLORS} from '../theme/colors';
import {EmptyState} from './EmptyState';
import type {IconName} from './Icon';

interface ErrorStateProps {
  title: string;
  message: string;
  icon?: IconName;
  onRetry: () => void;
}

/** Card content for a failed load. */
export function ErrorState({
  title,
  message,
  icon = 'alert',
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={message}
      colorHex={BRAND_COLORS.amber}
      action={{label: 'Try again', onPress: onRetry}}
    />
  );
}
