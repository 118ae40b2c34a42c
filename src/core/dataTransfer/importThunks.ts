import {loadRingMatches} from '../../database/dataTransfer/loadRingMatches';
import {
  saveImport,
  type ImportRequest,
} from '../../database/dataTransfer/saveImport';
import type {ImportFile} from '../../domain/import/importTypes';
import {parseImportFile} from '../../domain/import/parseImportFile';
import type {RingMatch} from '../../domain/import/previewRing';
import {commitWrite, type WriteThunk} from '../rings/commitWrite';
import {selectAllRings} from '../rings/ringSelectors';
import {selectIsPro} from '../settings/settingsSlice';
import type {AppThunk} from '../storeTypes';
import {readPickedFile} from './readPickedFile';
import {requestRingPermissions} from './requestRingPermissions';

export interface ImportPreview extends ImportFile {
  fileName: string;
  matchesByName: ReadonlyMap<string, RingMatch>;
}

/** Lets the user pick a file, and parses it. Resolves to `null` if they cancel; rejects for a bad file. */
export function pickImportFile(): AppThunk<Promise<ImportPreview | null>> {
  return async (_dispatch, _getState, {clock, database, files}) => {
    const pickedFile = await readPickedFile(files);
    if (pickedFile === null) {
      return null;
    }
    const file = parseImportFile(pickedFile.bytes, clock.getLocalTime().day);
    const matchesByName = await database.runTransaction(transaction =>
      loadRingMatches(transaction, file.rings),
    );
    return {...file, fileName: pickedFile.fileName, matchesByName};
  };
}

/** Imports the selected rings in one transaction. */
export function importRings(request: ImportRequest): WriteThunk {
  return async (dispatch, getState) => {
    const isPro = selectIsPro(getState());
    const earlierIds = new Set(selectAllRings(getState()).map(({id}) => id));
    const isCommitted = await dispatch(
      commitWrite((transaction, now) =>
        saveImport(transaction, request, isPro, now),
      ),
    );
    const newRings = selectAllRings(getState()).filter(
      ({id}) => !earlierIds.has(id),
    );
    await dispatch(requestRingPermissions(newRings));
    return isCommitted;
  };
}
