import type { ReactElement } from "react";
import { G, Rect, Text as SvgText } from "react-native-svg";

import { usePalette } from "@/hooks/use-palette";
import { CHART_FONT, ChartFrame } from "./chart-frame";
import type { ChartProps, Series } from "./chart-frame";

const BAR_GAP = 10;
const MAX_BAR_WIDTH = 44;

function sumValues(series: Series[], index: number): number {
  return series.reduce((sum, { values }) => sum + values[index], 0);
}

export function StackedBarChart(props: ChartProps): ReactElement {
  const palette = usePalette();
  const { labels, series } = props;
  const totals = labels.map((_, index) => sumValues(series, index));
  return (
    <ChartFrame
      {...props}
      maxValue={Math.max(...totals)}
      renderMarks={({ getX, getY, bandWidth }) => {
        const barWidth = Math.min(MAX_BAR_WIDTH, bandWidth - BAR_GAP);
        return totals.map((total, index) => (
          <G key={index}>
            {series.map(({ label, color, values }, seriesIndex) => {
              const top = sumValues(series.slice(0, seriesIndex + 1), index);
              return (
                values[index] > 0 && (
                  <Rect
                    key={label}
                    x={getX(index) - barWidth / 2}
                    y={getY(top)}
                    width={barWidth}
                    height={getY(0) - getY(values[index])}
                    rx={4}
                    fill={palette[color]}
                    stroke={palette.card}
                  />
                )
              );
            })}
            {total > 0 && (
              <SvgText
                x={getX(index)}
                y={getY(total) - 5}
                textAnchor="middle"
                fill={palette.foreground}
                {...CHART_FONT}
              >
                {total}
              </SvgText>
            )}
          </G>
        ));
      }}
    />
  );
}
