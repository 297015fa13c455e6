/** One choice of a chip group or a segmented control. */
export interface Option<Value> {
  value: Value;
  label: string;
}
