import { useState } from "react";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import Svg, { G, Line, Text as SvgText } from "react-native-svg";

import { MONO_FONT_FAMILY } from "@/constants/fonts";
import { usePalette } from "@/hooks/use-palette";
import { getAxisTicks } from "@/lib/axis-ticks";
import { Legend } from "./legend";
import type { LegendEntry } from "./legend";

const MARGIN = { top: 18, right: 8, bottom: 22, left: 32 };
export const CHART_FONT = { fontFamily: MONO_FONT_FAMILY, fontSize: 11 };

export interface Series extends LegendEntry {
  values: number[];
}

export interface ChartProps {
  /** The chart's data in words, for screen readers. */
  description: string;
  /** One for each value; an empty label is not drawn. */
  labels: string[];
  series: Series[];
  height: number;
}

export interface ChartScale {
  bandWidth: number;
  getX(index: number): number;
  getY(value: number): number;
}

interface ChartFrameProps extends ChartProps {
  maxValue: number;
  renderMarks(scale: ChartScale): ReactNode;
}

/** The axes, grid and legend that every chart shares. */
export function ChartFrame({
  description,
  labels,
  series,
  height,
  maxValue,
  renderMarks,
}: ChartFrameProps): ReactElement {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const ticks = getAxisTicks(maxValue);
  const plotBottom = height - MARGIN.bottom;
  const bandWidth = (width - MARGIN.left - MARGIN.right) / labels.length;
  const scale: ChartScale = {
    bandWidth,
    getX: (index) => MARGIN.left + (index + 0.5) * bandWidth,
    getY: (value) =>
      plotBottom - (value / ticks[ticks.length - 1]) * (plotBottom - MARGIN.top),
  };
  const labelProps = { ...CHART_FONT, fill: palette["muted-foreground"] };

  return (
    <View className="gap-2">
      <View
        accessible
        role="img"
        aria-label={description}
        style={{ height }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        {width > 0 && (
          <Svg width={width} height={height}>
            {ticks.map((tick) => (
              <G key={tick}>
                <Line
                  x1={MARGIN.left}
                  x2={width - MARGIN.right}
                  y1={scale.getY(tick)}
                  y2={scale.getY(tick)}
                  stroke={tick === 0 ? palette.outline : palette.border}
                />
                <SvgText
                  x={MARGIN.left - 6}
                  y={scale.getY(tick) + 4}
                  textAnchor="end"
                  {...labelProps}
                >
                  {tick}
                </SvgText>
              </G>
            ))}
            {labels.map((label, index) => {
              // A centred label this near the edge would be clipped.
              const isAtEdge =
                scale.getX(index) + (label.length * CHART_FONT.fontSize) / 2 > width;
              return (
                label !== "" && (
                  <SvgText
                    key={index}
                    x={isAtEdge ? width : scale.getX(index)}
                    y={height - 5}
                    textAnchor={isAtEdge ? "end" : "middle"}
                    {...labelProps}
                  >
                    {label}
                  </SvgText>
                )
              );
            })}
            {renderMarks(scale)}
          </Svg>
        )}
      </View>
      <Legend entries={series} />
    </View>
  );
}
