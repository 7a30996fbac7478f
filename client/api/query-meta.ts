declare module '@tanstack/react-query' {
  interface Register {
    /** A query is stored on the phone unless `isPersisted` is false. */
    queryMeta: { isPersisted?: boolean };
  }
}

/** For an answer that is only valid while its screen is open, such as a quote. */
export const UNCACHED_QUERY = { gcTime: 0, meta: { isPersisted: false } };
