import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { Icon } from "./icon";
import type { IconName } from "./icon";
import { Caption, Text } from "./text";

export interface DataRow {
  header: string;
  caption?: string;
  icon?: IconName;
  cells: string[];
}

interface DataTableProps {
  label: string;
  /** The first names the row headers. */
  columns: string[];
  rows: DataRow[];
}

/** Scrolls sideways when large text needs more width than the screen has. */
export function DataTable({
  label,
  columns: [rowHeaderColumn, ...valueColumns],
  rows,
}: DataTableProps): ReactElement {
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      className="rounded-2xl border border-border bg-card"
      contentContainerClassName="w-full min-w-table"
    >
      <View role="table" aria-label={label} className="flex-1 px-4">
        <View role="row" className="flex-row items-end gap-1 py-3">
          <Caption role="columnheader" className="flex-[1.4]">
            {rowHeaderColumn}
          </Caption>
          {valueColumns.map((column) => (
            <Caption key={column} role="columnheader" className="flex-1 text-right">
              {column}
            </Caption>
          ))}
        </View>
        {rows.map((row) => (
          <View
            key={row.header}
            role="row"
            className="flex-row items-center gap-1 border-t border-border py-3"
          >
            <View role="rowheader" className="flex-[1.4]">
              <Text className="font-bold">{row.header}</Text>
              {row.caption !== undefined && (
                <View className="flex-row items-center gap-1">
                  {row.icon && <Icon name={row.icon} size={12} tone="muted-foreground" />}
                  <Caption className="flex-1">{row.caption}</Caption>
                </View>
              )}
            </View>
            {row.cells.map((cell, index) => (
              <Text
                key={valueColumns[index]}
                role="cell"
                aria-label={`${valueColumns[index]} ${cell}`}
                className="flex-1 text-right"
              >
                {cell}
              </Text>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
