import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { OptionCard } from "@/components/ui/option-card"
import { PAPER_SIZES } from "@/lib/receipt/paper"
import { PAPER_WIDTHS_MM, type PaperWidthMm } from "@/lib/schema"

type PaperWidthPickerProps = { value: PaperWidthMm; onChange: (width: PaperWidthMm) => void }

export function PaperWidthPicker({ value, onChange }: PaperWidthPickerProps) {
  const { t } = useTranslation()
  return (
    <View role="radiogroup" aria-label={t("printer.paper.title")} className="flex-row gap-2.5">
      {PAPER_WIDTHS_MM.map((width) => (
        <OptionCard
          key={width}
          isSelected={width === value}
          onPress={() => onChange(width)}
          className="flex-1 px-2 py-3.5"
        >
          <AppText variant="heading" align="center">
            {t("printer.paper.width", { width })}
          </AppText>
          <AppText variant="caption" color="foreground-muted" align="center">
            {t("printer.paper.columns", { columnCount: PAPER_SIZES[width].columnCount })}
          </AppText>
        </OptionCard>
      ))}
    </View>
  )
}
