/** A value for a query's `enabled` option that fetches it once, so that it is available offline. */
export function isUncached(query: { state: { data: unknown } }): boolean {
  return query.state.data === undefined;
}
