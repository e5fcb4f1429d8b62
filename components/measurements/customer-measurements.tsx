import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/button"
import { Card } from "@/components/ui/card"
import { EmptyState } from "@/components/ui/empty-state"
import type { IllustrationPaths } from "@/components/ui/illustration"
import { SectionHeader } from "@/components/ui/section-header"
import { TextButton } from "@/components/ui/text-button"
import { selectCustomerMeasurementSets } from "@/lib/selectors"
import { useFormatters } from "@/providers/formatters-provider"
import { useShopStore } from "@/providers/shop-provider"
import { MeasurementCard } from "./measurement-card"
import { useSetFormatters } from "./use-set-formatters"

const INITIAL_SET_COUNT = 2

const TAPE_MEASURE_ILLUSTRATION: IllustrationPaths = {
  shapes: [
    "M66 94h72v26H66z",
    "M66 48a36 36 0 1 0 0 72 36 36 0 0 0 0-72z",
    "M66 74a10 10 0 1 0 0 20 10 10 0 0 0 0-20z",
  ],
  lines: "M98 120v-7M108 120v-12M118 120v-7M128 120v-12",
  stitches: "M66 61a23 23 0 1 0 0 46 23 23 0 0 0 0-46",
}

type CustomerMeasurementsProps = { customerId: string }

/** The measurement sets of a customer, newest first. */
export function CustomerMeasurements({ customerId }: CustomerMeasurementsProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { translateTerm } = useFormatters()
  const { describeSet, formatSetDate } = useSetFormatters()
  const sets = useShopStore((state) => selectCustomerMeasurementSets(state.document, customerId))
  const [isExpanded, setIsExpanded] = useState(false)
  const visibleSets = isExpanded ? sets : sets.slice(0, INITIAL_SET_COUNT)
  const openForm = (setId?: string) => navigation.navigate("MeasurementForm", { customerId, setId })

  return (
    <>
      <SectionHeader title={t("measurements.title")}>
        {sets.length > 0 && <TextButton label={t("measurements.takeNew")} onPress={openForm} />}
      </SectionHeader>
      {sets.length === 0 && (
        <Card>
          <EmptyState
            isCompact
            illustration={TAPE_MEASURE_ILLUSTRATION}
            title={t("measurements.empty.title")}
            message={t("measurements.empty.message")}
          >
            <Button variant="soft" label={t("measurements.take")} onPress={openForm} />
          </EmptyState>
        </Card>
      )}
      {visibleSets.map((set) => (
        <MeasurementCard
          key={set.id}
          title={translateTerm(set.templateName)}
          subtitle={formatSetDate(set)}
          set={set}
        >
          <TextButton
            label={t("measurements.edit")}
            accessibilityLabel={t("measurements.editSet", { description: describeSet(set) })}
            onPress={() => openForm(set.id)}
          />
        </MeasurementCard>
      ))}
      {sets.length > visibleSets.length && (
        <Button
          variant="outline"
          icon="chevron-down"
          label={t("measurements.showOlder", { setCount: sets.length - visibleSets.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  )
}
