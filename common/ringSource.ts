export const HEALTH_METRICS = [
  'steps',
  'exerciseMin',
  'activeKcal',
  'standHours',
  'walkDistanceKm',
  'flights',
  'sleepHours',
  'waterMl',
  'daylightMin',
] as const;

export const RING_SOURCES = ['manual', ...HEALTH_METRICS] as const;

export type HealthMetric = (typeof HEALTH_METRICS)[number];
export type RingSource = (typeof RING_SOURCES)[number];
