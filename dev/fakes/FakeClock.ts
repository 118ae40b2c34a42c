import {getDayInTimeZone, type Day} from '../../common/day';
import type {LocalTime} from '../../src/domain/localTime';
import type {ClockService} from '../../src/services/ClockService';
import {createEmitter} from '../../src/utils/createEmitter';

function createTimeFormat(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-GB', {timeZone, timeStyle: 'short'});
}

/** A clock at an adjustable offset from `getBaseTimestamp`, which is constant in tests. */
export class FakeClock implements ClockService {
  offsetMilliseconds = 0;

  private readonly getBaseTimestamp: () => number;
  private readonly changes = createEmitter();
  private timeZone: string;
  private timeFormat: Intl.DateTimeFormat;

  readonly onChange = this.changes.subscribe;
  readonly emitChange = this.changes.emit;

  constructor(getBaseTimestamp: () => number, timeZone: string) {
    this.getBaseTimestamp = getBaseTimestamp;
    this.timeZone = timeZone;
    this.timeFormat = createTimeFormat(timeZone);
  }

  getLocalTime(): LocalTime {
    const instant = new Date(this.getBaseTimestamp() + this.offsetMilliseconds);
    return {
      at: instant.toISOString(),
      day: getDayInTimeZone(instant, this.timeZone),
      time: this.timeFormat.format(instant),
      timeZone: this.timeZone,
    };
  }

  advanceTime(milliseconds: number): void {
    this.offsetMilliseconds += milliseconds;
    this.emitChange();
  }

  /** Moves to the wall-clock `time` (`HH:mm`) of `day` in the current time zone. */
  setLocalTime(day: Day, time: string): void {
    // The second iteration corrects for a UTC offset change between the two instants.
    for (let iteration = 0; iteration < 2; iteration += 1) {
      const current = this.getLocalTime();
      this.offsetMilliseconds +=
        Date.parse(`${day}T${time}Z`) -
        Date.parse(`${current.day}T${current.time}Z`);
    }
    this.emitChange();
  }

  /** Changes the time zone and keeps the instant. */
  setTimeZone(timeZone: string): void {
    this.timeFormat = createTimeFormat(timeZone);
    this.timeZone = timeZone;
    this.emitChange();
  }
}
