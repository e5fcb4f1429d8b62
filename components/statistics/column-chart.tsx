import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { BarChart, type barDataItem } from "react-native-gifted-charts"
import { AppText } from "@/components/ui/app-text"
import { Touchable } from "@/components/ui/touchable"
import { formatCompactNumber } from "@/lib/statistics/compact-number"
import { useFormatters } from "@/providers/formatters-provider"
import { useServices } from "@/providers/services-provider"
import { useColors } from "@/providers/theme-provider"

const PLOT_HEIGHT = 88
const MIN_BAR_HEIGHT = 3
const BAR_WIDTH_RATIO = 0.78
const LABEL_WIDTH = 72
const LABEL_HEIGHT = 26
const MAX_LABEL_FONT_SCALE = 1.2
// The distances between neighboring labels below which they would touch.
const MIN_VALUE_LABEL_SPACING = 34
const MIN_AXIS_LABEL_SPACING = 36

type ChartColumn = {
  value: number
  axisLabel: string
  /** The column's dates and exact value, for screen readers. */
  description: string
  onPress: () => void
}

type ColumnChartProps = {
  columns: ChartColumn[]
  highlightedIndex: number
  /** Starts the summary that screen readers announce. */
  title: string
}

type ChartLabelProps = { text: string; isHighlighted: boolean }

function ChartLabel({ text, isHighlighted }: ChartLabelProps) {
  return (
    <View style={{ width: LABEL_WIDTH }}>
      <AppText
        variant="caption"
        align="center"
        weight={isHighlighted ? "semibold" : "medium"}
        color={isHighlighted ? "foreground" : "foreground-muted"}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {text}
      </AppText>
    </View>
  )
}

type PlotProps = Pick<ColumnChartProps, "columns" | "highlightedIndex"> & { columnWidth: number }

function Plot({ columns, highlightedIndex, columnWidth }: PlotProps) {
  const colors = useColors()
  const { isRtl } = useServices().layoutDirection
  const barWidth = columnWidth * BAR_WIDTH_RATIO
  const spacing = columnWidth - barWidth
  const values = columns.map((column) => column.value)
  const maxValue = Math.max(...values)
  const hasValueLabel = (index: number) =>
    columnWidth >= MIN_VALUE_LABEL_SPACING || index === values.indexOf(maxValue)

  const bars = values.map((value, index): barDataItem => ({
    value: Math.max((PLOT_HEIGHT * value) / (maxValue || 1), MIN_BAR_HEIGHT),
    frontColor: index === highlightedIndex ? colors.primary : colors["primary-soft"],
    topLabelComponent: () =>
      hasValueLabel(index) && (
        <ChartLabel text={formatCompactNumber(value)} isHighlighted={index === highlightedIndex} />
      ),
  }))

  // The library lays out only from left to right, so right to left is drawn by reversing the bars.
  return (
    <View style={{ direction: "ltr", paddingHorizontal: spacing / 2 }}>
      <BarChart
        data={isRtl ? bars.reverse() : bars}
        width={columnWidth * columns.length - spacing}
        height={PLOT_HEIGHT}
        maxValue={PLOT_HEIGHT}
        barWidth={barWidth}
        spacing={spacing}
        initialSpacing={0}
        endSpacing={0}
        barBorderRadius={2}
        barBorderTopLeftRadius={7}
        barBorderTopRightRadius={7}
        yAxisExtraHeight={LABEL_HEIGHT}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        xAxisLabelsHeight={0}
        hideAxesAndRules
        disablePress
        disableScroll
      />
    </View>
  )
}

export function ColumnChart({ columns, highlightedIndex, title }: ColumnChartProps) {
  const { t } = useTranslation()
  const { joinList } = useFormatters()
  const [width, setWidth] = useState(0)
  const columnWidth = width / columns.length
  const labelStep = Math.ceil(MIN_AXIS_LABEL_SPACING / columnWidth)
  const summary = t("statistics.chartSummary", {
    title,
    values: joinList(columns.map((column) => column.description)),
  })

  return (
    <View
      style={{ opacity: width > 0 ? 1 : 0 }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View accessible role="img" aria-label={summary}>
        <Plot columns={columns} highlightedIndex={highlightedIndex} columnWidth={columnWidth} />
        <View className="flex-row">
          {columns.map(({ axisLabel }, index) => (
            <View key={axisLabel} className="flex-1 items-center">
              {(columns.length - 1 - index) % labelStep === 0 && (
                <ChartLabel text={axisLabel} isHighlighted={index === highlightedIndex} />
              )}
            </View>
          ))}
        </View>
      </View>
      {/* The library's touch target is the bar itself, which can be 3 points high. */}
      <View className="absolute inset-0 flex-row">
        {columns.map(({ axisLabel, description, onPress }) => (
          <Touchable
            key={axisLabel}
            aria-label={description}
            onPress={onPress}
            className="flex-1 active:bg-surface"
          />
        ))}
      </View>
    </View>
  )
}
