import { useState } from "react"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { CustomerSummary } from "@/components/customers/customer-summary"
import { MeasurementAttachment } from "@/components/measurements/measurement-attachment"
import { ListCard } from "@/components/ui/card"
import { Field } from "@/components/ui/field"
import { Icon } from "@/components/ui/icon"
import { IconCircle } from "@/components/ui/icon-circle"
import { SummaryRow } from "@/components/ui/summary-row"
import { TextButton } from "@/components/ui/text-button"
import { Touchable } from "@/components/ui/touchable"
import { useErrorMessage } from "@/components/ui/use-error-message"
import type { OrderFormValues } from "@/lib/orders/order-form"
import { selectCustomer, selectCustomerMeasurementSets } from "@/lib/selectors"
import { useShopStore, useShopStoreApi } from "@/providers/shop-provider"
import { CustomerPickerSheet } from "./customer-picker-sheet"

export function CustomerSection() {
  const { t } = useTranslation()
  const shopStore = useShopStoreApi()
  const { field: customerField, fieldState } = useController<OrderFormValues, "customerId">({
    name: "customerId",
  })
  const { field: snapshotField } = useController<OrderFormValues, "measurementSnapshot">({
    name: "measurementSnapshot",
  })
  const customer = useShopStore((state) => selectCustomer(state.document, customerField.value))
  const error = useErrorMessage(fieldState.error)
  const [isPicking, setIsPicking] = useState(!customer)
  const [initialValues] = useState({
    customerId: customerField.value,
    snapshot: snapshotField.value,
  })
  const openPicker = () => setIsPicking(true)

  function changeCustomer(customerId: string) {
    if (customerId === customer?.id) return
    const [latestSet] = selectCustomerMeasurementSets(shopStore.getState().document, customerId)
    customerField.onChange(customerId)
    const isInitialCustomer = customerId === initialValues.customerId
    snapshotField.onChange(isInitialCustomer ? initialValues.snapshot : (latestSet ?? null))
  }

  return (
    <Field error={error}>
      {customer ? (
        <ListCard>
          <CustomerSummary customer={customer}>
            <TextButton
              label={t("common.change")}
              accessibilityLabel={t("orderEditor.changeCustomer")}
              onPress={openPicker}
            />
          </CustomerSummary>
          <MeasurementAttachment
            customerId={customer.id}
            value={snapshotField.value}
            initialValue={customer.id === initialValues.customerId ? initialValues.snapshot : null}
            onChange={snapshotField.onChange}
          />
        </ListCard>
      ) : (
        <ListCard>
          <Touchable onPress={openPicker}>
            <SummaryRow
              leading={<IconCircle icon="person-outline" />}
              title={t("orderEditor.chooseCustomer")}
              subtitle={t("orderEditor.chooseCustomerHint")}
            >
              <Icon name="chevron-forward" color="foreground-muted" />
            </SummaryRow>
          </Touchable>
        </ListCard>
      )}
      {isPicking && (
        <CustomerPickerSheet onSelect={changeCustomer} onClose={() => setIsPicking(false)} />
      )}
    </Field>
  )
}
