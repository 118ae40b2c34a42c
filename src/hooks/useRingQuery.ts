import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {getErrorMessage} from '../../common/getErrorMessage';
import {selectRingDataVersion} from '../core/rings/ringSelectors';
import type {Database} from '../database/Database';
import {useAppSelector} from './useAppSelector';
import {useServices} from './useServices';

type RingQuery<Data> = (database: Database) => Promise<Data>;

type RingQueryResult<Data> =
  | {status: 'loading'}
  | {status: 'loaded'; data: Data}
  | {status: 'failed'; errorMessage: string; retry: () => void};

/**
 * Runs the memoized `query` on focus and after each commit, and never while the
 * screen is unfocused. The previous result stays until the next one has loaded.
 */
export function useRingQuery<Data>(
  query: RingQuery<Data>,
): RingQueryResult<Data> {
  const {database} = useServices();
  const isFocused = useIsFocused();
  const dataVersion = useAppSelector(state =>
    isFocused ? selectRingDataVersion(state) : null,
  );
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<RingQueryResult<Data>>({
    status: 'loading',
  });

  useEffect(() => {
    if (dataVersion === null) {
      return;
    }
    let isCurrent = true;
    query(database).then(
      data => {
        if (isCurrent) {
          setResult({status: 'loaded', data});
        }
      },
      error => {
        if (isCurrent) {
          setResult({
            status: 'failed',
            errorMessage: getErrorMessage(error),
            retry: () => setRetryCount(retryCount + 1),
          });
        }
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [database, query, dataVersion, retryCount]);

  return result;
}
