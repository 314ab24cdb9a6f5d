/** Returns one query for QueryState, whose data lists the data of `queries`. */
export const combineQueries = queries => ({
  data: queries.every(query => query.data)
    ? queries.map(query => query.data)
    : undefined,
  error: queries.find(query => query.error)?.error,
  isFetching: queries.some(query => query.isFetching && !query.data),
  refetch: () => Promise.all(queries.map(query => query.refetch())),
});
