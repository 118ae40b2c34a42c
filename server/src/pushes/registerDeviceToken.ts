import type {DeviceTokenRequest} from '../../../common/api/deviceTokens';
import {runInTransaction} from '../context';
import type {ServerContext} from '../context';

/** An auth session has one device token, and a device token one auth session. */
export async function registerDeviceToken(
  server: ServerContext,
  authTokenHash: string,
  {token, environment}: DeviceTokenRequest,
): Promise<void> {
  await runInTransaction(server, async ({transaction, now}) => {
    // Deleting the row also cancels the pushes for this device's previous account.
    await transaction('device_tokens')
      .where({token})
      .whereNot('auth_token_hash', authTokenHash)
      .delete();
    await transaction('device_tokens')
      .where('auth_token_hash', authTokenHash)
      .whereNot({token})
      .delete();
    await transaction('device_tokens')
      .insert({
        token,
        environment,
        auth_token_hash: authTokenHash,
        registered_at: now,
      })
      .onConflict('token')
      .merge();
  });
}
