import { valibotResolver } from "@hookform/resolvers/valibot"
import { useRef, useState } from "react"
import { FormProvider, useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller"
import { AdvanceSection } from "@/components/order-editor/advance-section"
import { CustomerSection } from "@/components/order-editor/customer-section"
import { DueDateSection } from "@/components/order-editor/due-date-section"
import { ItemsSection } from "@/components/order-editor/items-section"
import { OrderEditorFooter } from "@/components/order-editor/order-editor-footer"
import { useSaveOrder } from "@/components/order-editor/use-save-order"
import { AppText } from "@/components/ui/app-text"
import { FormTextField } from "@/components/ui/form-text-field"
import { FormBody, Screen } from "@/components/ui/screen"
import { TitleBar } from "@/components/ui/title-bar"
import { showToast } from "@/components/ui/toast"
import { useUnsavedChangesGuard } from "@/components/ui/use-unsaved-changes-guard"
import { createOrderFormValues, orderFormSchema } from "@/lib/orders/order-form"
import { selectNextOrderNumber, selectOrder } from "@/lib/selectors"
import { useFormatters } from "@/providers/formatters-provider"
import { useRecordId } from "@/providers/services-provider"
import { useShopStore, useShopStoreApi } from "@/providers/shop-provider"
import { useToday } from "@/providers/today-provider"
import type { StackScreenProps } from "../navigation/routes"

export function OrderEditorScreen({ navigation, route }: StackScreenProps<"OrderEditor">) {
  const { t } = useTranslation()
  const { formatOrderNumber } = useFormatters()
  const today = useToday()
  const shopStore = useShopStoreApi()
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null)
  const isNewOrder = route.params.orderId === undefined
  const orderId = useRecordId(route.params.orderId)
  const orderNumber = useShopStore(
    ({ document }) => selectOrder(document, orderId)?.number ?? selectNextOrderNumber(document),
  )

  const [defaultValues] = useState(() =>
    createOrderFormValues(shopStore.getState().document, route.params, today),
  )
  const form = useForm({ resolver: valibotResolver(orderFormSchema), defaultValues })
  const leaveScreen = useUnsavedChangesGuard(form.formState.isDirty)

  function showSavedOrder() {
    leaveScreen(
      isNewOrder ? () => navigation.replace("OrderDetail", { orderId }) : navigation.goBack,
    )
    showToast({ message: t("orderEditor.saved") })
  }

  const saveOrder = useSaveOrder({ form, orderId, isNewOrder, onSaved: showSavedOrder })

  // An invalid text input scrolls into view when it is focused. These two errors have no input.
  function scrollToMissingSection() {
    const { customerId, items } = form.getValues()
    if (customerId === "" || items.length === 0) scrollViewRef.current?.scrollTo({ y: 0 })
  }

  const submitForm = () => form.handleSubmit(saveOrder, scrollToMissingSection)()

  return (
    <Screen>
      <TitleBar
        leading="close"
        title={isNewOrder ? t("orders.newOrder") : t("orderEditor.editTitle")}
      >
        <AppText variant="label" color="foreground-muted">
          {formatOrderNumber(orderNumber)}
        </AppText>
      </TitleBar>
      <FormProvider {...form}>
        <FormBody
          scrollViewRef={scrollViewRef}
          footer={<OrderEditorFooter orderId={orderId} onSave={submitForm} />}
        >
          <CustomerSection />
          <ItemsSection />
          <DueDateSection />
          {isNewOrder && <AdvanceSection />}
          <FormTextField
            control={form.control}
            name="notes"
            label={t("common.notes")}
            placeholder={t("orderEditor.notesPlaceholder")}
            multiline
          />
        </FormBody>
      </FormProvider>
    </Screen>
  )
}
