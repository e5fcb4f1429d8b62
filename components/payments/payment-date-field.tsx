import { useState } from "react"
import { useTranslation } from "react-i18next"
import { DatePickerSheet } from "@/components/ui/date-picker-sheet"
import { PickerField } from "@/components/ui/picker-field"
import type { CalendarDate } from "@/lib/dates"
import { useFormatters } from "@/providers/formatters-provider"
import { useToday } from "@/providers/today-provider"

type PaymentDateFieldProps = {
  value: CalendarDate
  error: string | undefined
  onChange: (date: CalendarDate) => void
}

export function PaymentDateField({ value, error, onChange }: PaymentDateFieldProps) {
  const { t } = useTranslation()
  const { formatDisplayDate, formatRelativeDate, joinList } = useFormatters()
  const today = useToday()
  const [isPicking, setIsPicking] = useState(false)

  return (
    <>
      <PickerField
        isLabelHidden
        icon="calendar-outline"
        label={t("payments.date")}
        value={joinList([formatRelativeDate(value, "weekday"), formatDisplayDate(value)])}
        error={error}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DatePickerSheet
          title={t("payments.date")}
          value={value}
          maximumDate={today}
          onSelect={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  )
}
