import type { ReactElement } from "react";
import { View } from "react-native";
import { getISODay } from "date-fns/getISODay";
import { useTranslation } from "react-i18next";
import Svg, { Rect, Text as SvgText } from "react-native-svg";

import { CHART_FONT } from "@/components/charts/chart-frame";
import { Legend } from "@/components/charts/legend";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { ColorToken } from "@/constants/palette";
import { useAppSelector } from "@/hooks/redux";
import { useFocusedSelector } from "@/hooks/use-focused-selector";
import { useLanguage } from "@/hooks/use-language";
import { usePalette } from "@/hooks/use-palette";
import { formatDay } from "@/lib/i18n/format";
import { listDaysEndingOn, parseDayKey } from "@/lib/study/calendar";

const WEEK_COUNT = 12;
const DAYS_PER_WEEK = 7;
const LABELLED_WEEKDAYS = [0, 2, 4, 6];
const CELL = { size: 20, pitch: 24, left: 30, top: 18 };
const WIDTH = CELL.left + WEEK_COUNT * CELL.pitch;
const HEIGHT = CELL.top + DAYS_PER_WEEK * CELL.pitch;

function getCellColor(answered: number, goal: number): ColorToken {
  if (answered === 0) return "muted";
  return answered >= goal ? "primary" : "primary-soft";
}

function getCellOrigin(dayIndex: number): { x: number; y: number } {
  return {
    x: CELL.left + Math.floor(dayIndex / DAYS_PER_WEEK) * CELL.pitch,
    y: CELL.top + (dayIndex % DAYS_PER_WEEK) * CELL.pitch,
  };
}

/** One column for each week, Monday at the top. */
export function StudyCalendar(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const palette = usePalette();
  const goal = useAppSelector((state) => state.settings.dailyGoal);
  const { dailyStats, today } = useFocusedSelector((state) => state.progress);
  const days = listDaysEndingOn(
    today,
    (WEEK_COUNT - 1) * DAYS_PER_WEEK + getISODay(parseDayKey(today)),
  );
  const studiedDates = days
    .filter((day) => dailyStats.has(day))
    .map((day) => formatDay(day, language, "short"));
  const summary = t("analytics.studiedDays", {
    count: studiedDates.length,
    weeks: WEEK_COUNT,
  });
  const labelProps = { ...CHART_FONT, fill: palette["muted-foreground"] };
  return (
    <Section title={t("analytics.studyDays")}>
      <Card>
        <Text className="font-semibold">{summary}</Text>
        <View
          accessible
          role="img"
          aria-label={`${summary}: ${studiedDates.reverse().join(", ")}`}
          className="w-full max-w-96"
          style={{ aspectRatio: WIDTH / HEIGHT }}
        >
          <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
            {LABELLED_WEEKDAYS.map((index) => (
              <SvgText key={index} x={0} y={getCellOrigin(index).y + 14} {...labelProps}>
                {formatDay(days[index], language, "weekday")}
              </SvgText>
            ))}
            {days.map(
              (day, index) =>
                day.endsWith("-01") && (
                  <SvgText key={day} x={getCellOrigin(index).x} y={11} {...labelProps}>
                    {formatDay(day, language, "month")}
                  </SvgText>
                ),
            )}
            {days.map((day, index) => (
              <Rect
                key={day}
                {...getCellOrigin(index)}
                width={CELL.size}
                height={CELL.size}
                rx={5}
                fill={palette[getCellColor(dailyStats.get(day)?.answered ?? 0, goal)]}
                stroke={day === today ? palette.foreground : undefined}
              />
            ))}
          </Svg>
        </View>
        <Legend
          entries={[
            { label: t("analytics.studied"), color: "primary-soft" },
            { label: t("home.goalReached"), color: "primary" },
          ]}
        />
      </Card>
    </Section>
  );
}
