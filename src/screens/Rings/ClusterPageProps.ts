import type {ReactElement} from 'react';
import type {Cluster} from '../../domain/ring';

/** The props of a pager page, for either kind of cluster. */
export interface ClusterPageProps {
  cluster: Cluster;
  title: ReactElement;
  manageButton: ReactElement;
  emptyState: ReactElement;
}
