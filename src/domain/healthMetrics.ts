import type {HealthMetric} from '../../common/ringSource';
import type {DailyRing, Ring} from './ring';

interface HealthMetricDetails {
  label: string;
  unit: string;
  defaultGoal: number;
  needsWatch: boolean;
}

export interface HealthRing extends DailyRing {
  source: HealthMetric;
}

export const HEALTH_METRIC_DETAILS: Record<HealthMetric, HealthMetricDetails> =
  {
    steps: {
      label: 'Steps',
      unit: 'steps',
      defaultGoal: 10_000,
      needsWatch: false,
    },
    exerciseMin: {
      label: 'Exercise minutes',
      unit: 'min',
      defaultGoal: 30,
      needsWatch: true,
    },
    activeKcal: {
      label: 'Active calories',
      unit: 'kcal',
      defaultGoal: 500,
      needsWatch: false,
    },
    standHours: {
      label: 'Stand hours',
      unit: 'hours',
      defaultGoal: 12,
      needsWatch: true,
    },
    walkDistanceKm: {
      label: 'Walking distance',
      unit: 'km',
      defaultGoal: 5,
      needsWatch: false,
    },
    flights: {
      label: 'Flights climbed',
      unit: 'flights',
      defaultGoal: 10,
      needsWatch: false,
    },
    sleepHours: {
      label: 'Sleep',
      unit: 'hours',
      defaultGoal: 8,
      needsWatch: false,
    },
    waterMl: {label: 'Water', unit: 'mL', defaultGoal: 2000, needsWatch: false},
    daylightMin: {
      label: 'Time in daylight',
      unit: 'min',
      defaultGoal: 30,
      needsWatch: true,
    },
  };

export function isHealthRing(ring: Ring): ring is HealthRing {
  return ring.source !== 'manual';
}
