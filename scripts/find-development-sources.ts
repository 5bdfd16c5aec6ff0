const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\//;

/**
 * Returns the entries of a bundle's source map that come from dev/ or test/. Metro writes
 * `sources` relative to the project root, with a leading slash.
 */
export function findDevelopmentSources(sources: string[]): string[] {
  // Otherwise a change of path format would let every bundle pass.
  if (!sources.includes("/index.ts")) {
    throw new Error(`sources does not list /index.ts; its last entry is ${sources.at(-1)}`);
  }
  return sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
}
