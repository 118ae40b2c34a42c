import type {
  Store,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type {AppServices} from '../services/AppServices';
import type {createRootReducer} from './rootReducer';

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;

export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  AppServices,
  UnknownAction
>;

export interface AppStore extends Store<RootState> {
  dispatch: AppDispatch;
}

/** The argument of each feature's `start…Listeners` function. */
export interface ListenerContext {
  dispatch: AppDispatch;
  getState: () => RootState;
  services: AppServices;
  startListening: TypedStartListening<RootState, AppDispatch>;
}
