import type { Clock } from '../../src/ports.ts';

/** 13:00 in Paris, in season 2026. */
export const TEST_START_TIME = '2027-01-08T12:00:00Z';

export class TestClock implements Clock {
  private time = Date.parse(TEST_START_TIME);

  now() {
    return new Date(this.time);
  }

  setTime(instant: string | Date) {
    this.time = new Date(instant).getTime();
  }

  advanceMinutes(minutes: number) {
    this.time += minutes * 60_000;
  }
}
