/** Structural equality of JSON values that share a schema, and therefore their keys. */
export function isDeepEqual(left: unknown, right: unknown): boolean {
  if (left === right) return true;
  if (typeof left !== 'object' || typeof right !== 'object' || left === null || right === null) return false;
  if (Array.isArray(left) && Array.isArray(right)) {
    return left.length === right.length && left.every((item, index) => isDeepEqual(item, right[index]));
  }
  for (const key in left) {
    if (!isDeepEqual(left[key as keyof object], right[key as keyof object])) return false;
  }
  return true;
}
