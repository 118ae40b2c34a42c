import {ALL_WEEKDAYS} from '../../common/day';
import type {ClusterKind, RingFields} from '../../src/domain/ring';
import {RING_COLORS} from '../../src/domain/ringColors';

export interface SampleRing extends Omit<RingFields, 'clusterId'> {
  id: string;
  /** Today's value, or a counter's difference from its start value. */
  todayValue: number;
  /** The number of completed active days that precede today. */
  streakLength: number;
}

export interface SampleCluster {
  id: string;
  name: string;
  kind: ClusterKind;
  rings: SampleRing[];
}

const [SKY, MAGENTA, AMBER, TEAL, VIOLET, RED, BLUE, ROSE] = RING_COLORS;

function buildRing(
  name: string,
  {colorHex}: {colorHex: string},
  overrides: Partial<SampleRing>,
): SampleRing {
  return {
    id: name.toLowerCase(),
    name,
    colorHex,
    unit: '',
    source: 'manual',
    goal: null,
    step: 1,
    startValue: 0,
    activeDays: ALL_WEEKDAYS,
    reminderTime: null,
    todayValue: 0,
    streakLength: 0,
    ...overrides,
  };
}

const TYPICAL_CLUSTERS: SampleCluster[] = [
  {
    id: 'everyday',
    name: 'Every day',
    kind: 'daily',
    rings: [
      buildRing('Water', SKY, {
        unit: 'glasses',
        goal: 8,
        todayValue: 6,
        streakLength: 34,
      }),
      buildRing('Pushups', MAGENTA, {
        unit: 'reps',
        goal: 50,
        step: 10,
        reminderTime: '18:30',
        todayValue: 30,
        streakLength: 12,
      }),
      buildRing('Reading', AMBER, {
        unit: 'pages',
        goal: 20,
        step: 5,
        todayValue: 20,
        streakLength: 64,
      }),
      buildRing('Steps', TEAL, {
        unit: 'steps',
        source: 'steps',
        goal: 8000,
        todayValue: 3620,
        streakLength: 4,
      }),
    ],
  },
  {
    id: 'practice',
    name: 'Practice',
    kind: 'daily',
    rings: [
      buildRing('Guitar', VIOLET, {
        unit: 'min',
        goal: 30,
        step: 10,
        activeDays: [1, 3, 5],
        streakLength: 9,
      }),
      buildRing('Spanish', ROSE, {
        unit: 'words',
        goal: 15,
        step: 5,
        todayValue: 10,
        streakLength: 17,
      }),
      buildRing('Running', BLUE, {
        unit: 'km',
        goal: 5,
        step: 0.5,
        activeDays: [0, 2, 4, 6],
        streakLength: 3,
      }),
    ],
  },
  {
    id: 'game',
    name: 'Game night',
    kind: 'session',
    rings: [
      buildRing('Me', BLUE, {
        unit: 'life',
        startValue: 20,
        step: 5,
        todayValue: -3,
      }),
      buildRing('Opponent', RED, {
        unit: 'life',
        startValue: 20,
        step: 5,
        todayValue: -8,
      }),
    ],
  },
];

/** The longest names and units and the largest values that the app accepts. */
const STRESS_CLUSTERS: SampleCluster[] = [
  {
    id: 'stress-daily',
    name: 'Morning and weekend commitment',
    kind: 'daily',
    rings: [...RING_COLORS, SKY, MAGENTA, AMBER, TEAL].map((color, index) =>
      buildRing(
        `Wholehearted marathon warmup ${String.fromCharCode(65 + index)}`,
        color,
        {
          id: `stress-${index}`,
          unit: 'measurements',
          goal: 100_000,
          step: 25_000,
          todayValue: 123_456 - index * 10_000,
          streakLength: 120 - index * 10,
        },
      ),
    ),
  },
  {
    id: 'stress-session',
    name: 'Wednesday championship matches',
    kind: 'session',
    rings: [
      buildRing('Commander damage from Wilhelma', RED, {
        id: 'stress-counter',
        unit: 'measurements',
        startValue: -100_000,
        step: 100_000,
        todayValue: -23_456,
      }),
    ],
  },
];

export const SAMPLE_CLUSTERS = {
  typical: TYPICAL_CLUSTERS,
  stress: STRESS_CLUSTERS,
};
