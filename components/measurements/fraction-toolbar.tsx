import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { Button } from "@/components/ui/button"
import { Touchable } from "@/components/ui/touchable"
import { formatMeasurementValue } from "@/lib/measurements/format-measurement"

const FRACTIONS = [0.25, 0.5, 0.75]

type FractionToolbarProps = {
  isLastField: boolean
  onPressFraction: (fraction: number) => void
  onPressNext: () => void
}

/** The keys that the system's decimal pad lacks. */
export function FractionToolbar({
  isLastField,
  onPressFraction,
  onPressNext,
}: FractionToolbarProps) {
  const { t } = useTranslation()
  return (
    <View role="toolbar" className="-mx-2 -my-1 flex-row gap-2">
      {FRACTIONS.map((fraction) => (
        <Touchable
          key={fraction}
          onPress={() => onPressFraction(fraction)}
          className="flex-1 justify-center rounded-button bg-primary-soft"
        >
          <AppText variant="subtitle" weight="semibold" color="primary" align="center">
            {formatMeasurementValue(fraction, "in")}
          </AppText>
        </Touchable>
      ))}
      <Button
        label={isLastField ? t("common.done") : t("measurements.form.next")}
        onPress={onPressNext}
        className="min-w-[30%]"
      />
    </View>
  )
}
