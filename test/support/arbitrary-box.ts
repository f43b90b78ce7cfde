import fc from 'fast-check';

const arbitraryEdges = fc
  .uniqueArray(fc.integer({ min: 0, max: 1000 }), { minLength: 2, maxLength: 2 })
  .map((edges) => [Math.min(...edges), Math.max(...edges)]);

export const arbitraryBox = fc
  .tuple(arbitraryEdges, arbitraryEdges)
  .map(([[left, right], [top, bottom]]) => ({ left, top, right, bottom }));
