export interface Option<Value extends string> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
}

/** Lists the entries of a label table, in its order. */
export function createOptions<Value extends string>(
  labels: Record<Value, string>,
): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
