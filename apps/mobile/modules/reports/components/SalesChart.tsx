import type { MonthSales } from "@bqs/domain/reports";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { BarChart } from "react-native-gifted-charts";
import { Col, Pair, Txt } from "@/common/components";
import { useFormats } from "@/common/services";
import { radius, size, TYPE, useColors } from "@/common/theme";

const HEIGHT = 140;
const MOST_NAMED_MONTHS = 6;

/** The bars show the shape; the rows under them give the exact figures, to screen readers too. */
export function SalesChart({ months }: { months: MonthSales[] }): ReactElement {
  const colors = useColors();
  const { day, money } = useFormats();
  const [width, setWidth] = useState(0);
  const slot = width / months.length;
  const barWidth = Math.min(slot * 0.6, size.field);
  // Given as padding, because in a browser the chart applies its `initialSpacing` twice.
  const inset = (slot - barWidth) / 2;
  const pattern = months.length > MOST_NAMED_MONTHS ? "MMMMM" : "MMM";
  return (
    <Col gap="sm">
      <View
        aria-hidden
        style={{ paddingLeft: inset }}
        onLayout={({ nativeEvent }) => setWidth((known) => nativeEvent.layout.width || known)}
      >
        {width > 0 && (
          <BarChart
            data={months.map(({ month, total }) => ({ value: total, label: day(`${month}-01`, pattern) }))}
            maxValue={Math.max(...months.map(({ total }) => total))}
            width={width - inset}
            height={HEIGHT}
            barWidth={barWidth}
            spacing={slot - barWidth}
            initialSpacing={0}
            endSpacing={0}
            frontColor={colors.brand}
            barBorderTopLeftRadius={radius.sm}
            barBorderTopRightRadius={radius.sm}
            xAxisThickness={0}
            xAxisLabelTextStyle={{ ...TYPE.caption.style, color: colors.softInk }}
            yAxisThickness={0}
            yAxisLabelWidth={0}
            hideYAxisText
            hideRules
            disableScroll
            disablePress
          />
        )}
      </View>
      {months
        .filter(({ count }) => count > 0)
        .map(({ month, total }) => (
          <Pair key={month}>
            <Txt type="small" color="softInk">
              {day(`${month}-01`, "MMMM yyyy")}
            </Txt>
            <Txt type="label" figure>
              {money(total)}
            </Txt>
          </Pair>
        ))}
    </Col>
  );
}
