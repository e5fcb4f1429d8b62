import { useState } from "react"
import { MissingCustomerState } from "@/components/customers/customer-empty-states"
import { MeasurementForm } from "@/components/measurements/measurement-form"
import { Screen } from "@/components/ui/screen"
import { findById } from "@/lib/collections"
import { createBlankDrafts, createCorrectionDraft } from "@/lib/measurements/measurement-drafts"
import { selectCustomer } from "@/lib/selectors"
import { useServices } from "@/providers/services-provider"
import { useShopStore, useShopStoreApi } from "@/providers/shop-provider"
import type { StackScreenProps } from "../navigation/routes"

export function MeasurementFormScreen({ route }: StackScreenProps<"MeasurementForm">) {
  const { customerId, setId } = route.params
  const { clock, system } = useServices()
  const shopStore = useShopStoreApi()
  const customer = useShopStore((state) => selectCustomer(state.document, customerId))

  // Read once, so that the form does not change while it closes after a save or a deletion.
  const [{ correctedSet, drafts }] = useState(() => {
    const { document } = shopStore.getState()
    const set = setId ? findById(document.measurementSets, setId) : undefined
    return {
      correctedSet: set,
      drafts: set
        ? [createCorrectionDraft(set, findById(document.templates, set.templateId))]
        : createBlankDrafts(document, customerId, { now: clock.now(), createId: system.createId }),
    }
  })

  return (
    <Screen>
      {customer ? (
        <MeasurementForm customer={customer} correctedSet={correctedSet} initialDrafts={drafts} />
      ) : (
        <MissingCustomerState />
      )}
    </Screen>
  )
}
