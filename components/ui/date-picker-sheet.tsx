import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { CalendarDate } from "@/lib/dates"
import { useLanguage } from "@/providers/language-provider"
import { useServices } from "@/providers/services-provider"
import { useColors } from "@/providers/theme-provider"
import { Button } from "./button"
import { Sheet } from "./sheet"

type DatePickerSheetProps = {
  title: string
  value: CalendarDate
  maximumDate?: CalendarDate
  onSelect: (date: CalendarDate) => void
  onClose: () => void
}

/** The platform's date picker, open while mounted: Android's own dialog, or a sheet on iOS. */
export function DatePickerSheet({
  title,
  value,
  maximumDate,
  onSelect,
  onClose,
}: DatePickerSheetProps) {
  const { t } = useTranslation()
  const language = useLanguage()
  const colors = useColors()
  const { DatePicker, isDatePickerModal } = useServices().controls
  const [draftDate, setDraftDate] = useState(value)

  function selectDate(date: CalendarDate) {
    onClose()
    onSelect(date)
  }

  const picker = (
    <DatePicker
      value={draftDate}
      maximumDate={maximumDate}
      language={language}
      accentColor={colors.primary}
      onChange={isDatePickerModal ? selectDate : setDraftDate}
      onDismiss={onClose}
    />
  )
  if (isDatePickerModal) return picker

  return (
    <Sheet title={title} onClose={onClose}>
      <View className="items-center">{picker}</View>
      <Button label={t("common.done")} onPress={() => selectDate(draftDate)} />
    </Sheet>
  )
}
