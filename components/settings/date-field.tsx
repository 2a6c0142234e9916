import type { ReactElement } from "react";
import { Platform } from "react-native";
import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import type { DateTimePickerEvent } from "@react-native-community/datetimepicker";

import { Button } from "@/components/ui/button";
import { useLanguage } from "@/hooks/use-language";
import { usePalette } from "@/hooks/use-palette";
import { formatDay } from "@/lib/i18n/format";
import { getDayKey, parseDayKey } from "@/lib/study/calendar";
import type { DayKey } from "@/types/progress";

export interface DateFieldProps {
  label: string;
  day: DayKey;
  minDay: DayKey;
  onChange(day: DayKey): void;
}

export function DateField({
  label,
  day,
  minDay,
  onChange,
}: DateFieldProps): ReactElement {
  const language = useLanguage();
  const palette = usePalette();

  function handleChange({ type }: DateTimePickerEvent, date?: Date): void {
    if (type === "set" && date) onChange(getDayKey(date));
  }

  const pickerProps = {
    value: parseDayKey(day),
    // iOS would show a date below the minimum as the minimum.
    minimumDate: parseDayKey(day < minDay ? day : minDay),
    onChange: handleChange,
  };
  if (Platform.OS === "android") {
    return (
      <Button
        isCompact
        variant="secondary"
        icon="calendar-outline"
        label={formatDay(day, language, "full")}
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      locale={language}
      accentColor={palette.primary}
      accessibilityLabel={label}
    />
  );
}
