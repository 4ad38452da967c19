/** Caches a pure function of an immutable object. A changed object is a new key, so no result goes stale. */
export function memoizeByReference<Input extends object, Output>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const results = new WeakMap<Input, Output>();
  return (input) => {
    if (!results.has(input)) results.set(input, compute(input));
    return results.get(input) as Output;
  };
}
