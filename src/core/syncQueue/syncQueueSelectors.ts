import type {QueuedRequest} from '../../services/queuedRequest';
import type {RootState} from '../storeTypes';
import type {QueueState} from './syncQueueSlice';

export function selectQueue(state: RootState): QueueState {
  return state.syncQueue.queue;
}

export function selectQueuedRequests(state: RootState): QueuedRequest[] {
  return selectQueue(state).requests;
}
