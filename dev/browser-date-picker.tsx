import { useColors } from "@/providers/theme-provider"
import type { DatePickerProps } from "@/services/controls"

export function BrowserDatePicker({ value, maximumDate, onChange }: DatePickerProps) {
  const colors = useColors()
  return (
    <input
      type="date"
      aria-label="Date"
      defaultValue={value}
      min="2000-01-01"
      max={maximumDate ?? "2099-12-31"}
      required
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={{
        padding: 16,
        borderRadius: 12,
        font: "18px Inter-regular",
        color: colors.foreground,
        background: colors["surface-muted"],
      }}
    />
  )
}
