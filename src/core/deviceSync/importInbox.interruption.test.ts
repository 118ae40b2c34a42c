import {buildDeviceEntry} from '../../../test/support/buildDeviceEntry';
import {seedRing} from '../../../test/support/seedRings';
import {
  startTestStore,
  waitForListeners,
} from '../../../test/support/startTestStore';
import {selectRingProgress} from '../rings/ringSelectors';

// Four batches, and more events than a snapshot can list.
const EVENT_COUNT = 650;

const IMPORT_STEPS = [
  'readInbox',
  'commit',
  'publishSnapshot',
  'deleteInboxFiles',
];

const INTERRUPTIONS = IMPORT_STEPS.flatMap(step => [
  {step, remainingFileCount: EVENT_COUNT},
  {step, remainingFileCount: 50},
]);

/** Calls `hook` at the start of each `step`. The step fails if `hook` throws. */
function interceptStep({database, deviceSync}, step, hook) {
  if (step === 'commit') {
    database.onStatement = sql => {
      if (sql.includes('INTO processed_events')) {
        hook();
      }
    };
  } else {
    const runStep = deviceSync[step].bind(deviceSync);
    deviceSync[step] = async argument => {
      hook();
      return runStep(argument);
    };
  }
}

/** Computes what a widget shows: the snapshot's sum plus the inbox events that it does not list. */
function computeWidgetValue(deviceSync) {
  const {clusters, processedEventIds} = deviceSync.readSnapshot();
  const publishedSum = clusters[0].rings[0].daySums['2027-01-04'] ?? 0;
  return deviceSync.inboxFiles
    .map(file => JSON.parse(file.content))
    .filter(event => !processedEventIds.includes(event.id))
    .reduce((sum, event) => sum + event.delta, publishedSum);
}

describe.each(INTERRUPTIONS)(
  'when the import stops at $step with $remainingFileCount files left',
  ({step, remainingFileCount}) => {
    let services;

    beforeEach(async () => {
      const testStore = await startTestStore();
      services = testStore.services;
      await seedRing(testStore);
      await waitForListeners();

      let isInterrupting = true;
      interceptStep(services, step, () => {
        const fileCount = services.deviceSync.inboxFiles.length;
        if (isInterrupting && fileCount === remainingFileCount) {
          throw new Error(`${step} was interrupted`);
        }
      });
      for (let index = 0; index < EVENT_COUNT; index += 1) {
        services.deviceSync.deliverEvent(buildDeviceEntry({delta: 1}));
      }
      await waitForListeners();
      isInterrupting = false;
      await testStore.stop();
    });

    it('the widgets count each event once', () => {
      expect(services.deviceSync.inboxFiles).toHaveLength(remainingFileCount);
      expect(computeWidgetValue(services.deviceSync)).toBe(650);
    });

    it('the next launch counts each event once', async () => {
      const {getState} = await startTestStore(services);

      expect(selectRingProgress(getState(), 'pushups').today.value).toBe(650);
      expect(computeWidgetValue(services.deviceSync)).toBe(650);
    });
  },
);
