import type {ReactElement} from 'react';
import {Notice} from '../../components/Notice';
import type {ApiTag} from '../../services/api';
import {useCacheAge} from './useCacheAge';

interface OfflineNoticeProps {
  tag: ApiTag;
  onRetry: () => void;
}

/** Shown above cached data after a failed fetch. */
export function OfflineNotice({
  tag,
  onRetry,
}: OfflineNoticeProps): ReactElement {
  const cacheAge = useCacheAge(tag);
  return (
    <Notice
      kind="warning"
      icon="cloud-offline"
      title="Can’t reach Circlet"
      message={`Last updated ${cacheAge}. Your changes are saved, and will be sent later.`}
      action={{label: 'Try again', onPress: onRetry}}
    />
  );
}
