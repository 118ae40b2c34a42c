import {parseInboxEvent} from '../../domain/parseInboxEvent';
import type {RingEvent} from '../../domain/ringEvent';
import type {InboxFile} from '../../services/DeviceSyncService';
import {importDeviceEvents} from '../rings/logThunks';
import {selectHasRings} from '../rings/ringSelectors';
import type {AppThunk} from '../storeTypes';

// Below the 500 ids per device that a snapshot lists, so that it lists a whole batch.
const BATCH_SIZE = 200;

interface ParsedBatch {
  events: RingEvent[];
  validFileNames: string[];
  invalidFileNames: string[];
}

function parseBatch(files: InboxFile[]): ParsedBatch {
  const batch: ParsedBatch = {
    events: [],
    validFileNames: [],
    invalidFileNames: [],
  };
  for (const {fileName, content} of files) {
    const event = parseInboxEvent(content);
    if (event === null) {
      batch.invalidFileNames.push(fileName);
    } else {
      batch.events.push(event);
      batch.validFileNames.push(fileName);
    }
  }
  return batch;
}

/**
 * Imports the `EventInbox`, oldest files first. A file is deleted only after a
 * published snapshot includes its event, so the widgets count the event exactly
 * once wherever the import stops, and the next import repeats the batch safely.
 */
export function importInbox(
  publishSnapshot: () => Promise<void>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {deviceSync}) => {
    // After a reinstall, the watch sends its events before a restore brings their rings back.
    if (!selectHasRings(getState())) {
      return;
    }
    let files: InboxFile[];
    do {
      files = await deviceSync.readInbox(BATCH_SIZE);
      const {events, validFileNames, invalidFileNames} = parseBatch(files);
      if (events.length > 0) {
        const isCommitted = await dispatch(importDeviceEvents(events));
        if (!isCommitted) {
          return;
        }
        await publishSnapshot();
        await deviceSync.deleteInboxFiles(validFileNames);
      }
      if (invalidFileNames.length > 0) {
        await deviceSync.quarantineInboxFiles(invalidFileNames);
      }
    } while (files.length === BATCH_SIZE);
  };
}
