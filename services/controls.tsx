import { BottomSheetTextInput } from "@gorhom/bottom-sheet"
import DateTimePicker from "@react-native-community/datetimepicker"
import type { ComponentType, Ref } from "react"
import { Platform, type TextInput, type TextInputProps } from "react-native"
import { toCalendarDate, toLocalDate, type CalendarDate } from "@/lib/dates"
import type { Language } from "@/lib/schema"

export type DatePickerProps = {
  value: CalendarDate
  maximumDate?: CalendarDate
  language: Language
  accentColor: string
  onChange: (date: CalendarDate) => void
  onDismiss: () => void
}

/** The native controls that a browser lacks. */
export type Controls = {
  DatePicker: ComponentType<DatePickerProps>
  /** True if `DatePicker` opens its own dialog when mounted, false if it renders inline. */
  isDatePickerModal: boolean
  SheetTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>
}

function NativeDatePicker({
  value,
  maximumDate,
  language,
  accentColor,
  onChange,
  onDismiss,
}: DatePickerProps) {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === "ios" ? "inline" : "default"}
      value={toLocalDate(value)}
      maximumDate={maximumDate ? toLocalDate(maximumDate) : undefined}
      locale={`${language}-PK`}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(toCalendarDate(date))}
      onDismiss={onDismiss}
    />
  )
}

export const nativeControls: Controls = {
  DatePicker: NativeDatePicker,
  isDatePickerModal: Platform.OS === "android",
  SheetTextInput: BottomSheetTextInput as Controls["SheetTextInput"],
}
