import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { Button } from "@/components/ui/button"
import { OptionCard, RadioIndicator } from "@/components/ui/option-card"
import { Sheet } from "@/components/ui/sheet"
import { isSnapshotOf } from "@/lib/measurements/measurement-snapshot"
import type { MeasurementSet } from "@/lib/schema"
import { useSetFormatters } from "./use-set-formatters"

type PickerOptionProps = {
  title: string
  description?: string
  isSelected: boolean
  onPress: () => void
}

function PickerOption({ title, description, isSelected, onPress }: PickerOptionProps) {
  return (
    <OptionCard
      isSelected={isSelected}
      onPress={onPress}
      className="flex-row items-center gap-3 px-4 py-3.5"
    >
      <View className="flex-1">
        <AppText weight="semibold">{title}</AppText>
        {description !== undefined && (
          <AppText variant="label" color="foreground-muted" numberOfLines={2}>
            {description}
          </AppText>
        )}
      </View>
      <RadioIndicator isSelected={isSelected} />
    </OptionCard>
  )
}

type MeasurementPickerSheetProps = {
  sets: readonly MeasurementSet[]
  snapshot: MeasurementSet | null
  initialSnapshot: MeasurementSet | null
  onSelect: (set: MeasurementSet | null) => void
  onTakeNew: () => void
  onClose: () => void
}

export function MeasurementPickerSheet({
  sets,
  snapshot,
  initialSnapshot,
  onSelect,
  onTakeNew,
  onClose,
}: MeasurementPickerSheetProps) {
  const { t } = useTranslation()
  const { describeSet, summarizeValues } = useSetFormatters()
  const attachedSet = sets.find((set) => snapshot && isSnapshotOf(snapshot, set))

  return (
    <Sheet title={t("measurements.attachment.pickerTitle")} onClose={onClose}>
      <Button variant="soft" icon="add" label={t("measurements.takeNew")} onPress={onTakeNew} />
      <View role="radiogroup" className="gap-2">
        {/* The set that this snapshot was copied from has since been corrected or deleted. */}
        {initialSnapshot && !sets.some((set) => isSnapshotOf(initialSnapshot, set)) && (
          <PickerOption
            title={t("measurements.attachment.orderCopy")}
            description={summarizeValues(initialSnapshot)}
            isSelected={snapshot !== null && !attachedSet}
            onPress={() => onSelect(initialSnapshot)}
          />
        )}
        {sets.map((set) => (
          <PickerOption
            key={set.id}
            title={describeSet(set)}
            description={summarizeValues(set)}
            isSelected={set === attachedSet}
            onPress={() => onSelect(set)}
          />
        ))}
        <PickerOption
          title={t("measurements.attachment.none")}
          isSelected={!snapshot}
          onPress={() => onSelect(null)}
        />
      </View>
    </Sheet>
  )
}
