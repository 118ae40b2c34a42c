import {ApnsError, Errors, Notification} from 'apns2';
import type {ApnsClient} from 'apns2';
import type {Push, PushSender} from '../pushes/PushSender';

type ApnsClients = Record<Push['environment'], Pick<ApnsClient, 'send'>>;

function buildNotification(push: Push): Notification {
  return new Notification(push.deviceToken, {
    alert: {title: push.title, body: push.body},
    sound: push.interruptionLevel === 'active' ? 'default' : undefined,
    aps: {'interruption-level': push.interruptionLevel},
    data: {url: push.url},
  });
}

function isRetryable({statusCode, reason}: ApnsError): boolean {
  return (
    statusCode >= 500 ||
    statusCode === 429 ||
    reason === Errors.expiredProviderToken
  );
}

export function createApnsSender(clients: ApnsClients): PushSender {
  return {
    async sendPush(push) {
      try {
        await clients[push.environment].send(buildNotification(push));
        return {status: 'delivered'};
      } catch (error) {
        if (!(error instanceof ApnsError) || isRetryable(error)) {
          throw error;
        }
        return error.statusCode === 410
          ? {status: 'unregistered', unregisteredAt: new Date(error.timestamp)}
          : {status: 'refused', reason: error.reason};
      }
    },
  };
}
