import {toByteArray} from 'base64-js';
import {strToU8} from 'fflate';
import type {AppThunk} from '../storeTypes';
import {showError} from '../toast/showError';
import {loadHistoryCsv} from './loadHistoryCsv';

/** Opens the share sheet with the whole history as a CSV file. */
export function exportHistory(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {clock, database, files}) => {
    const today = clock.getLocalTime().day;
    try {
      await files.shareFile({
        fileName: `circlet-history-${today}.csv`,
        mimeType: 'text/csv',
        bytes: strToU8(await loadHistoryCsv(database, today)),
      });
    } catch (error) {
      dispatch(showError('Couldn’t export your history.', error));
    }
  };
}

/** Opens the share sheet with the base64 PNG that `captureImage` resolves to. */
export function shareProgressCard(
  captureImage: () => Promise<string>,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {clock, files}) => {
    try {
      await files.shareFile({
        fileName: `circlet-progress-${clock.getLocalTime().day}.png`,
        mimeType: 'image/png',
        bytes: toByteArray(await captureImage()),
      });
    } catch (error) {
      dispatch(showError('Couldn’t share your progress card.', error));
    }
  };
}
