import type { ReactElement } from "react";

import type { DateFieldProps } from "./date-field";

const MAX_DAY = "9999-12-31";

export function DateField({
  label,
  day,
  minDay,
  onChange,
}: DateFieldProps): ReactElement {
  // Uncontrolled, because a date passes through invalid values while it is being typed.
  return (
    <input
      type="date"
      required
      aria-label={label}
      defaultValue={day}
      min={minDay}
      max={MAX_DAY}
      onChange={({ target }) => {
        if (target.value !== "") onChange(target.value);
      }}
      onBlur={({ target }) => {
        target.value = day;
      }}
      className="min-h-12 max-w-full rounded-xl border border-outline bg-card px-3 text-input text-foreground dark:[color-scheme:dark]"
    />
  );
}
