export const MIN_QUERY_LENGTH = 2;

/**
 * Splits a query into lower-case literal terms; a query below MIN_QUERY_LENGTH has none.
 * Phone keyboards type curly quotes, whereas the content has straight ones.
 */
export function parseQuery(query: string): string[] {
  const normalizedQuery = query.replace(/[‘’‚]/g, "'").replace(/[“”„]/g, '"').trim().toLowerCase();
  return normalizedQuery.length < MIN_QUERY_LENGTH
    ? []
    : [...new Set(normalizedQuery.split(/\s+/))];
}
