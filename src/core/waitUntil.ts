import {addListener} from '@reduxjs/toolkit';
import type {AppDispatch, AppThunk, RootState} from './storeTypes';

const addAppListener = addListener.withTypes<RootState, AppDispatch>();

/** Resolves after the next action that leaves the state satisfying `predicate`. */
export function waitUntil(
  predicate: (state: RootState) => boolean,
): AppThunk<Promise<void>> {
  return dispatch =>
    new Promise(resolve => {
      dispatch(
        addAppListener({
          predicate: (_action, state) => predicate(state),
          effect: (_action, {unsubscribe}) => {
            unsubscribe();
            resolve();
          },
        }),
      );
    });
}
