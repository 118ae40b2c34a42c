import type {Knex} from 'knex';
import type {Profile, ProTransactionRequest} from '../../../common/api/profile';
import {lockUsers} from '../accounts/users';
import {stopAllRecurrences} from '../challenges/stopRecurrence';
import {runInTransaction} from '../context';
import type {ServerContext, TransactionContext} from '../context';
import {ApiError} from '../http/ApiError';
import type {ProPurchase, PurchaseNotification} from './PurchaseVerifier';

// A purchase made after a refund is valid even under the same original transaction id.
const IS_VALID_SQL = '(revoked_at is null or revoked_at < purchased_at)';

interface StoredPurchase {
  userId: string | null;
  isValid: boolean;
}

/** Also locks the row until the transaction ends. */
async function upsertPurchase(
  transaction: Knex.Transaction,
  purchase: ProPurchase,
): Promise<StoredPurchase> {
  const [storedPurchase] = await transaction('purchases')
    .insert({
      original_transaction_id: purchase.originalTransactionId,
      purchased_at: purchase.purchasedAt,
    })
    .onConflict('original_transaction_id')
    .merge({
      purchased_at: transaction.raw(
        'greatest(purchases.purchased_at, excluded.purchased_at)',
      ),
    })
    .returning([
      'user_id as userId',
      transaction.raw(`${IS_VALID_SQL} as "isValid"`),
    ]);
  return storedPurchase;
}

async function refreshProStatus(
  context: TransactionContext,
  userIds: string[],
): Promise<void> {
  const {transaction} = context;
  for (const {userId} of await lockUsers(transaction, userIds)) {
    const validPurchase = await transaction('purchases')
      .where('user_id', userId)
      .whereRaw(IS_VALID_SQL)
      .first();
    const pro = validPurchase !== undefined;
    await transaction('users').where('id', userId).update({pro});
    if (!pro) {
      await stopAllRecurrences(context, userId);
    }
  }
}

/** Unlocks Pro for `user`, and takes the purchase from the account that held it. */
export async function claimPurchase(
  server: ServerContext,
  user: Profile,
  {signedTransaction}: ProTransactionRequest,
): Promise<Profile> {
  const purchase =
    await server.purchaseVerifier.verifyTransaction(signedTransaction);
  return runInTransaction(server, async context => {
    const stored = await upsertPurchase(context.transaction, purchase);
    if (purchase.revokedAt || !stored.isValid) {
      throw new ApiError('purchaseRefunded');
    }
    await context
      .transaction('purchases')
      .where('original_transaction_id', purchase.originalTransactionId)
      .update({user_id: user.userId});
    await refreshProStatus(
      context,
      stored.userId ? [user.userId, stored.userId] : [user.userId],
    );
    return {...user, pro: true};
  });
}

export async function applyPurchaseNotification(
  server: ServerContext,
  notification: PurchaseNotification,
): Promise<void> {
  const {originalTransactionId, revokedAt, signedAt} = notification;
  await runInTransaction(server, async context => {
    const {userId} = await upsertPurchase(context.transaction, notification);
    // Apple's retries can deliver a refund after its reversal.
    await context
      .transaction('purchases')
      .where('original_transaction_id', originalTransactionId)
      .whereRaw("coalesce(notification_signed_at, '-infinity') <= ?", [
        signedAt,
      ])
      .update({revoked_at: revokedAt, notification_signed_at: signedAt});
    if (userId) {
      await refreshProStatus(context, [userId]);
    }
  });
}
