import type {ReactElement} from 'react';
import {Card} from '../../components/Card';
import {ErrorState} from '../../components/ErrorState';
import {Skeleton} from '../../components/Skeleton';
import {getApiErrorMessage} from '../../services/apiError';

interface FirstLoadCardProps {
  /** In lowercase, such as `your friends`. */
  subject: string;
  /** The result of an RTK Query hook. */
  query: {error?: unknown; isFetching: boolean; refetch: () => unknown};
}

/** The skeleton or the error of a query that has no cached response. */
export function FirstLoadCard({
  subject,
  query: {error, isFetching, refetch},
}: FirstLoadCardProps): ReactElement {
  return (
    <Card>
      {error === undefined || isFetching ? (
        <Skeleton accessibilityLabel={`Loading ${subject}`} rowCount={4} />
      ) : (
        <ErrorState
          icon="cloud-offline"
          title={`Couldn’t load ${subject}`}
          message={getApiErrorMessage(error)}
          onRetry={refetch}
        />
      )}
    </Card>
  );
}
