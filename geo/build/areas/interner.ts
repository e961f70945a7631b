/** Returns one shared object for all equal values, where millions of ways have few distinct ones. */
export function createInterner<Value extends object>(): (value: Value) => Value {
  const values = new Map<string, Value>();
  return value => {
    const key = JSON.stringify(value);
    if (!values.has(key)) values.set(key, value);
    return values.get(key)!;
  };
}
