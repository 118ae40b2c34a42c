import type {Day} from '../../common/day';

export const DEVICES = ['phone', 'watch', 'widget', 'voice'] as const;
export type Device = (typeof DEVICES)[number];

export interface RingEventBase {
  id: string;
  ringId: string;
  /** The day whose value the event changes. */
  day: Day;
  /** `YYYY-MM-DDTHH:mm:ss.sssZ` exactly, so that string order is time order. */
  at: string;
  device: Device;
}

export interface LogEntry extends RingEventBase {
  type: 'log';
  delta: number;
}

interface UndoEvent extends RingEventBase {
  type: 'undo';
  entryId: string;
}

export interface ResetEvent extends RingEventBase {
  type: 'reset';
  startValue: number;
}

export type RingEvent = LogEntry | UndoEvent | ResetEvent;

/** An inbox event that the phone has applied or discarded. */
export type ProcessedEvent = Pick<RingEvent, 'id' | 'device'>;
