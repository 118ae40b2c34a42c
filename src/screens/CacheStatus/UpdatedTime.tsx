import type {ReactElement} from 'react';
import {AppText} from '../../components/AppText';
import type {ApiTag} from '../../services/api';
import {useCacheAge} from './useCacheAge';

interface UpdatedTimeProps {
  tag: ApiTag;
}

export function UpdatedTime({tag}: UpdatedTimeProps): ReactElement | null {
  const cacheAge = useCacheAge(tag);
  if (cacheAge === undefined) {
    return null;
  }
  return (
    <AppText variant="caption" color="secondaryText">
      Updated {cacheAge}
    </AppText>
  );
}
