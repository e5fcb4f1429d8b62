import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { IconCircle } from "@/components/ui/icon-circle"
import { SummaryRow } from "@/components/ui/summary-row"
import { TextButton } from "@/components/ui/text-button"
import { findById } from "@/lib/collections"
import { isSnapshotOf } from "@/lib/measurements/measurement-snapshot"
import type { MeasurementSet } from "@/lib/schema"
import { selectCustomerMeasurementSets } from "@/lib/selectors"
import { useShopStore, useShopStoreApi } from "@/providers/shop-provider"
import { MeasurementPickerSheet } from "./measurement-picker-sheet"
import { useSetFormatters } from "./use-set-formatters"

type MeasurementAttachmentProps = {
  customerId: string
  value: MeasurementSet | null
  /** The value when the editor opened, which stays selectable. */
  initialValue: MeasurementSet | null
  onChange: (value: MeasurementSet | null) => void
}

/** The order editor's row for the set that is copied into the order. */
export function MeasurementAttachment({
  customerId,
  value,
  initialValue,
  onChange,
}: MeasurementAttachmentProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const shopStore = useShopStoreApi()
  const { describeSet } = useSetFormatters()
  const sets = useShopStore((state) => selectCustomerMeasurementSets(state.document, customerId))
  const [isPicking, setIsPicking] = useState(false)
  const [latestSet] = sets

  function attachSet(set: MeasurementSet | null) {
    setIsPicking(false)
    onChange(set)
  }

  /** Opens the measurement form over the editor, and attaches the new set when it closes. */
  function takeNewSet() {
    setIsPicking(false)
    const unsubscribe = navigation.addListener("focus", () => {
      unsubscribe()
      const currentSets = selectCustomerMeasurementSets(shopStore.getState().document, customerId)
      const newSet = currentSets.find((set) => !findById(sets, set.id))
      if (newSet) onChange(newSet)
    })
    navigation.navigate("MeasurementForm", { customerId })
  }

  function getTitle(): string {
    if (!value) return t("measurements.attachment.none")
    const isLatest = latestSet !== undefined && isSnapshotOf(value, latestSet)
    return isLatest ? t("measurements.attachment.latest") : t("measurements.attachment.earlier")
  }

  return (
    <SummaryRow
      leading={<IconCircle icon="body-outline" tone={value ? "success" : "neutral"} />}
      title={getTitle()}
      subtitle={value ? describeSet(value) : t("measurements.attachment.noneHint")}
    >
      {value || initialValue || latestSet ? (
        <TextButton
          label={t("common.change")}
          accessibilityLabel={t("measurements.attachment.change")}
          onPress={() => setIsPicking(true)}
        />
      ) : (
        <TextButton label={t("measurements.takeNew")} onPress={takeNewSet} />
      )}
      {isPicking && (
        <MeasurementPickerSheet
          sets={sets}
          snapshot={value}
          initialSnapshot={initialValue}
          onSelect={attachSet}
          onTakeNew={takeNewSet}
          onClose={() => setIsPicking(false)}
        />
      )}
    </SummaryRow>
  )
}
