/** Returns `part / whole`, or 0 when `whole` is 0. */
export function divideOrZero(part: number, whole: number): number {
  return whole === 0 ? 0 : part / whole;
}
