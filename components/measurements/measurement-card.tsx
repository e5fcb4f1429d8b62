import type { PropsWithChildren } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { Card } from "@/components/ui/card"
import type { MeasurementSet, MeasurementValue } from "@/lib/schema"
import { useFormatters } from "@/providers/formatters-provider"
import { useSetFormatters } from "./use-set-formatters"

const MIN_TILE_WIDTH = 80
const MIN_COLUMN_COUNT = 2
const MAX_COLUMN_COUNT = 6
// The screen's gutter and the card's padding, on both sides.
const HORIZONTAL_INSET = 64

function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions()
  const fittingCount = Math.floor((width - HORIZONTAL_INSET) / (MIN_TILE_WIDTH * fontScale))
  return Math.min(Math.max(fittingCount, MIN_COLUMN_COUNT), MAX_COLUMN_COUNT)
}

type MeasurementTileProps = { measurement: MeasurementValue }

function MeasurementTile({ measurement }: MeasurementTileProps) {
  const { t } = useTranslation()
  const { translateTerm } = useFormatters()
  const { formatMeasurement } = useSetFormatters()
  const { label, unit, value } = measurement
  return (
    <View
      accessible
      role="group"
      aria-label={`${translateTerm(label)}: ${value} ${t(`measurements.unitNames.${unit}`)}`}
      className="grow rounded-[10px] bg-background px-1 py-1.5"
    >
      <AppText weight="semibold" align="center" numberOfLines={1} adjustsFontSizeToFit>
        {formatMeasurement(measurement)}
      </AppText>
      <AppText variant="caption" color="foreground-muted" align="center">
        {translateTerm(label)}
      </AppText>
    </View>
  )
}

type MeasurementCardProps = PropsWithChildren<{
  title: string
  subtitle: string
  set: MeasurementSet
}>

/** The values and notes of `set`, with an optional action in `children`. */
export function MeasurementCard({ title, subtitle, set, children }: MeasurementCardProps) {
  const columnCount = useColumnCount()
  return (
    <Card className="gap-2.5 p-4">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText role="heading" weight="semibold" className="shrink">
            {title}
          </AppText>
          <AppText variant="label" color="foreground-muted" className="shrink">
            {subtitle}
          </AppText>
        </View>
        {children}
      </View>
      <View className="-m-[3px] flex-row flex-wrap">
        {set.values.map((value) => (
          // Rounded down, so that the columns never add up to more than the row.
          <View
            key={value.fieldId}
            className="p-[3px]"
            style={{ width: `${Math.floor(1000 / columnCount) / 10}%` }}
          >
            <MeasurementTile measurement={value} />
          </View>
        ))}
      </View>
      {set.notes !== undefined && (
        <AppText selectable variant="label" color="foreground-muted">
          {set.notes}
        </AppText>
      )}
    </Card>
  )
}
