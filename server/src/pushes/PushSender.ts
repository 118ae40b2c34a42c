import type {DeviceTokenRequest} from '../../../common/api/deviceTokens';

export interface PushContent {
  title: string;
  body: string;
  /** The deep link of what changed. */
  url: string;
  /** A passive notification neither sounds nor lights the screen. */
  interruptionLevel: 'active' | 'passive';
}

export interface Push extends PushContent {
  deviceToken: string;
  environment: DeviceTokenRequest['environment'];
}

type PushResult =
  | {status: 'delivered'}
  | {status: 'unregistered'; unregisteredAt: Date}
  | {status: 'refused'; reason: string};

export interface PushSender {
  /** Rejects only for a failure that a retry can fix. */
  sendPush(push: Push): Promise<PushResult>;
}
