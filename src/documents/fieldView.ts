export interface FieldView {
  label: string;
  value: string;
}

export const FIELDS_PARTIAL = `{{#fields}}<p class="field"><span>{{label}}</span><span>:</span><span>{{value}}</span></p>{{/fields}}`;

/** Leaves out the fields that have no value. */
export function buildFields(
  valuesByLabel: Record<string, string | null | undefined>,
): FieldView[] {
  return Object.entries(valuesByLabel).flatMap(([label, value]) =>
    value ? [{ label, value }] : [],
  );
}
