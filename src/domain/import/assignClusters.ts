import {computeClusterCapacity, computeRingCapacity} from '../freeLimits';
import type {Cluster, Ring} from '../ring';
import type {ImportedRing} from './importTypes';
import {getNameKey} from './ringNames';

export interface ClusterAssignment {
  /** A daily cluster, which may not exist yet. */
  clusterName: string;
  /** The ring arrives archived, because the free tier has no capacity for it. */
  exceedsFreeLimit: boolean;
}

interface StoredState {
  clusters: Pick<Cluster, 'name' | 'kind'>[];
  rings: Pick<Ring, 'archived'>[];
  isPro: boolean;
}

/**
 * Assigns each of `newRings`, by name, to the cluster that the file names.
 * Without capacity for that cluster, the ring joins the first daily cluster.
 */
export function assignClusters(
  newRings: ImportedRing[],
  {clusters, rings, isPro}: StoredState,
): Map<string, ClusterAssignment> {
  const clusterNames = clusters
    .filter(({kind}) => kind === 'daily')
    .map(({name}) => name);
  let clusterCapacity = computeClusterCapacity(clusters.length, isPro);
  // If a session cluster uses the cluster limit, a daily cluster is created only to hold archived rings.
  const canUseDailyCluster = clusterNames.length > 0 || clusterCapacity > 0;
  let ringCapacity = canUseDailyCluster ? computeRingCapacity(rings, isPro) : 0;

  function resolveClusterName(name: string): string {
    const existingName =
      clusterNames.find(
        candidate => getNameKey(candidate) === getNameKey(name),
      ) ?? (clusterCapacity > 0 ? undefined : clusterNames[0]);
    if (existingName !== undefined) {
      return existingName;
    }
    clusterNames.push(name);
    clusterCapacity -= 1;
    return name;
  }

  const assignments = new Map<string, ClusterAssignment>();
  for (const ring of newRings) {
    assignments.set(ring.name, {
      clusterName: resolveClusterName(ring.clusterName),
      exceedsFreeLimit: !ring.archived && ringCapacity <= 0,
    });
    if (!ring.archived) {
      ringCapacity -= 1;
    }
  }
  return assignments;
}
