import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { Divider } from "@/components/ui/card"
import { COUNTED_COLLECTIONS, type RecordCounts } from "@/lib/backup/record-counts"
import { formatAmount } from "@/lib/money"
import { useFormatters } from "@/providers/formatters-provider"

const COLUMN_CLASS = "min-w-[25%] ps-1"

type RecordCountTableProps = {
  caption: string
  columns: { title: string; counts: RecordCounts }[]
}

export function RecordCountTable({ caption, columns }: RecordCountTableProps) {
  const { t } = useTranslation()
  const { joinList } = useFormatters()

  return (
    <View className="gap-1.5 rounded-input bg-background p-3">
      <AppText variant="label" weight="semibold" align="center">
        {caption}
      </AppText>
      <Divider />
      <View aria-hidden className="flex-row items-end justify-end">
        {columns.map(({ title }) => (
          <AppText
            key={title}
            variant="caption"
            color="foreground-muted"
            align="end"
            className={COLUMN_CLASS}
          >
            {title}
          </AppText>
        ))}
      </View>
      {COUNTED_COLLECTIONS.map((name) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={joinList([
            t(`backup.collections.${name}`),
            ...columns.map(({ title, counts }) => `${title}: ${counts[name]}`),
          ])}
          className="flex-row"
        >
          <AppText variant="label" className="flex-1">
            {t(`backup.collections.${name}`)}
          </AppText>
          {columns.map(({ title, counts }) => (
            <AppText
              key={title}
              variant="label"
              weight="semibold"
              align="end"
              className={COLUMN_CLASS}
            >
              {formatAmount(counts[name])}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  )
}
