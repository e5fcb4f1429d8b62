import { valibotResolver } from "@hookform/resolvers/valibot"
import { useForm, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/button"
import { FormTextField } from "@/components/ui/form-text-field"
import { NoticeBanner } from "@/components/ui/notice"
import { Sheet } from "@/components/ui/sheet"
import { showToast } from "@/components/ui/toast"
import {
  createCustomerFormValues,
  customerFormSchema,
  findCustomersByPhone,
} from "@/lib/customers/customer-form"
import type { Customer } from "@/lib/schema"
import { useFormatters } from "@/providers/formatters-provider"
import { useRecordId } from "@/providers/services-provider"
import { useShopStore } from "@/providers/shop-provider"

type DuplicatePhoneNoticeProps = { customerId: string; phoneText: string }

function DuplicatePhoneNotice({ customerId, phoneText }: DuplicatePhoneNoticeProps) {
  const { t } = useTranslation()
  const { joinList } = useFormatters()
  const customers = useShopStore((state) => state.document.customers)
  const callingCode = useShopStore((state) => state.document.profile.callingCode)
  const names = findCustomersByPhone(customers, phoneText, callingCode)
    .filter((customer) => customer.id !== customerId)
    .map((customer) => customer.name)

  if (names.length === 0) return null
  return (
    <NoticeBanner
      icon="people-outline"
      tone="warning"
      message={t("customerForm.duplicatePhone", { names: joinList(names) })}
    />
  )
}

type CustomerFormSheetProps = {
  /** The customer to edit. Without one, the sheet adds a customer. */
  customer?: Customer
  /** Prefills the name or phone of a new customer. */
  searchQuery?: string
  onSaved?: (customerId: string) => void
  onClose: () => void
}

export function CustomerFormSheet({
  customer,
  searchQuery = "",
  onSaved,
  onClose,
}: CustomerFormSheetProps) {
  const { t } = useTranslation()
  const customerId = useRecordId(customer?.id)
  const saveCustomer = useShopStore((state) => state.saveCustomer)
  const defaultValues = createCustomerFormValues(customer, searchQuery)
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: valibotResolver(customerFormSchema),
    defaultValues,
  })
  const phoneText = useWatch({ control, name: "phone" })

  const submitForm = handleSubmit((values) => {
    saveCustomer({ ...values, id: customerId })
    onClose()
    showToast({ message: t("customerForm.saved") })
    onSaved?.(customerId)
  })

  return (
    <Sheet
      title={customer ? t("customerForm.editTitle") : t("customerForm.newTitle")}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t("customerForm.name")}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={defaultValues.name === ""}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("phone")}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t("customerForm.phone")}
        keyboardType="phone-pad"
        autoFocus={!customer && defaultValues.name !== ""}
      />
      <DuplicatePhoneNotice customerId={customerId} phoneText={phoneText} />
      <FormTextField control={control} name="notes" label={t("customerForm.notes")} multiline />
      <Button label={t("customerForm.save")} onPress={submitForm} />
    </Sheet>
  )
}
