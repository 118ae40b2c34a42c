import {toByteArray} from 'base64-js';
import {strToU8} from 'fflate';
import {getErrorMessage} from '../../../common/getErrorMessage';
import type {AppThunk} from '../storeTypes';
import {toastShown} from '../toast/toastSlice';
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
      const message = `Couldn’t export your history. (${getErrorMessage(error)})`;
      dispatch(toastShown({kind: 'error', message}));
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
      const message = `Couldn’t share your progress card. (${getErrorMessage(error)})`;
      dispatch(toastShown({kind: 'error', message}));
    }
  };
}
