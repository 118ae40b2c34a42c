import type {Unsubscribe} from '../../services/Unsubscribe';
import {createSerialTask} from '../../utils/createSerialTask';
import type {ListenerContext} from '../storeTypes';
import {refreshProStatus} from './billingThunks';

export function startProListeners({
  dispatch,
  services,
}: ListenerContext): Unsubscribe[] {
  const requestRefresh = createSerialTask(() => dispatch(refreshProStatus()));

  requestRefresh();
  return [
    services.billing.onChange(requestRefresh),
    // StoreKit may emit nothing for a refund made while the app was suspended.
    services.lifecycle.onForeground(requestRefresh),
  ];
}
