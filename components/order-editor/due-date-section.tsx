import { clsx } from "clsx"
import { useState } from "react"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { DatePickerSheet } from "@/components/ui/date-picker-sheet"
import { SectionHeader } from "@/components/ui/section-header"
import { TextButton } from "@/components/ui/text-button"
import { Touchable } from "@/components/ui/touchable"
import type { CalendarDate } from "@/lib/dates"
import { listDueDateOptions, type OrderFormValues } from "@/lib/orders/order-form"
import { listOpenOrdersDueOn } from "@/lib/orders/workload"
import { useFormatters } from "@/providers/formatters-provider"
import { useShopStore } from "@/providers/shop-provider"
import { useToday } from "@/providers/today-provider"

type DueDateOptionProps = { date: CalendarDate; isSelected: boolean; onPress: () => void }

function DueDateOption({ date, isSelected, onPress }: DueDateOptionProps) {
  const { t } = useTranslation()
  const { formatDisplayDate, formatRelativeDate } = useFormatters()
  const orderCount = useShopStore(
    (state) => listOpenOrdersDueOn(state.document.orders, date).length,
  )
  const captionColor = isSelected ? "primary-foreground" : "foreground-muted"

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        "flex-1 justify-center rounded-input border py-2",
        isSelected ? "border-primary bg-primary" : "border-border bg-surface",
      )}
    >
      <AppText variant="caption" align="center" color={captionColor}>
        {formatRelativeDate(date, "weekday")}
      </AppText>
      <AppText
        weight="semibold"
        align="center"
        color={isSelected ? "primary-foreground" : "foreground"}
      >
        {formatDisplayDate(date)}
      </AppText>
      <AppText variant="caption" align="center" color={captionColor}>
        {orderCount > 0 ? t("orderEditor.dueCount", { orderCount }) : t("orderEditor.noneDue")}
      </AppText>
    </Touchable>
  )
}

export function DueDateSection() {
  const { t } = useTranslation()
  const today = useToday()
  const { value: dueDate, onChange } = useController<OrderFormValues, "dueDate">({
    name: "dueDate",
  }).field
  const [isPicking, setIsPicking] = useState(false)

  return (
    <>
      <SectionHeader title={t("orderEditor.dueDate")}>
        <TextButton label={t("orderEditor.calendar")} onPress={() => setIsPicking(true)} />
      </SectionHeader>
      <View role="radiogroup" className="flex-row gap-2">
        {listDueDateOptions(today, dueDate).map((date) => (
          <DueDateOption
            key={date}
            date={date}
            isSelected={date === dueDate}
            onPress={() => onChange(date)}
          />
        ))}
      </View>
      {isPicking && (
        <DatePickerSheet
          title={t("orderEditor.dueDate")}
          value={dueDate}
          onSelect={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  )
}
