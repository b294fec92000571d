import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findDurationError } from '../../src/media/file-limits.ts';

test('a recording that overshoots 60 seconds by a few frames is accepted', () => {
  fc.assert(
    fc.property(fc.double({ min: 0, max: 60.49, noNaN: true }), (durationSec) => {
      expect(findDurationError(durationSec)).toBeNull();
    }),
  );
});

test('a video that would be shown as longer than 60 seconds is refused', () => {
  fc.assert(
    fc.property(fc.double({ min: 60.5, noNaN: true }), (durationSec) => {
      expect(findDurationError(durationSec)).toEqual({ code: 'video_too_long', limit: 60 });
    }),
  );
});
