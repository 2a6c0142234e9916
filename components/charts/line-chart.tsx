import type { ReactElement } from "react";
import { Circle, G, Polyline } from "react-native-svg";

import { usePalette } from "@/hooks/use-palette";
import { ChartFrame } from "./chart-frame";
import type { ChartProps } from "./chart-frame";

export function LineChart(props: ChartProps): ReactElement {
  const palette = usePalette();
  return (
    <ChartFrame
      {...props}
      maxValue={Math.max(...props.series.flatMap(({ values }) => values))}
      renderMarks={({ getX, getY }) =>
        props.series.map(({ label, color, values, isDashed }) => (
          <G key={label}>
            <Polyline
              points={values
                .map((value, index) => `${getX(index)},${getY(value)}`)
                .join(" ")}
              fill="none"
              stroke={palette[color]}
              strokeWidth={isDashed ? 1.5 : 2.5}
              strokeDasharray={isDashed ? "5 4" : undefined}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            {!isDashed && (
              <Circle
                cx={getX(values.length - 1)}
                cy={getY(values[values.length - 1])}
                r={4.5}
                fill={palette[color]}
              />
            )}
          </G>
        ))
      }
    />
  );
}
