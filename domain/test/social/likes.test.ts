import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyLike } from '../../src/social/likes.ts';

test('after any sequence of likes and removals, the viewer counts at most once', () => {
  fc.assert(
    fc.property(fc.nat(), fc.array(fc.boolean(), { minLength: 1 }), (otherLikeCount, changes) => {
      const initial = { liked: false, likeCount: otherLikeCount, commentCount: 0 };
      const { likeCount } = changes.reduce(applyLike, initial);

      expect(likeCount).toBe(otherLikeCount + (changes.at(-1) ? 1 : 0));
    }),
  );
});
