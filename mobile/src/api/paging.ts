/** Spread into `infiniteQueryOptions` for a route whose response is a `Page`. */
export const offsetPaging = {
  initialPageParam: 0,
  getNextPageParam: (page: { nextOffset: number | null }) => page.nextOffset,
};
