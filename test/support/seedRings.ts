import {ALL_WEEKDAYS} from '../../common/day';
import {createCluster} from '../../src/core/rings/clusterThunks';
import {setDayValue} from '../../src/core/rings/historyThunks';
import {selectClusters} from '../../src/core/rings/ringSelectors';
import {createRing} from '../../src/core/rings/ringThunks';

const PUSHUPS = {
  name: 'Pushups',
  colorHex: '#00AEEF',
  unit: 'reps',
  source: 'manual',
  goal: 50,
  step: 10,
  startValue: 0,
  activeDays: ALL_WEEKDAYS,
  reminderTime: null,
};

/** Creates a ring, and its cluster if missing. Returns its id, by default the lowercase name. */
export async function seedRing({dispatch, getState}, overrides = {}) {
  const kind = overrides.goal === null ? 'session' : 'daily';
  const {id, ...fields} = {...PUSHUPS, clusterId: kind, ...overrides};
  const ringId = id ?? fields.name.toLowerCase();
  if (
    !selectClusters(getState()).some(cluster => cluster.id === fields.clusterId)
  ) {
    const name = kind === 'daily' ? 'Daily' : 'Game night';
    await dispatch(createCluster({id: fields.clusterId, name, kind}));
  }
  if (!(await dispatch(createRing(ringId, fields)))) {
    throw new Error(`createRing failed: ${getState().toast.message}`);
  }
  return ringId;
}

export function seedCounter(store, overrides = {}) {
  return seedRing(store, {
    name: 'Life',
    unit: '',
    goal: null,
    step: 5,
    startValue: 20,
    ...overrides,
  });
}

export async function seedDayValues({dispatch}, ringId, days, value = 50) {
  for (const day of days) {
    await dispatch(setDayValue(ringId, day, value));
  }
}
