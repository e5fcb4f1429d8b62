import { valibotResolver } from "@hookform/resolvers/valibot"
import { FormProvider, useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { ShopFields } from "@/components/settings/shop-fields"
import { Button } from "@/components/ui/button"
import { Card } from "@/components/ui/card"
import { useDialog } from "@/components/ui/dialog"
import { FormTextField } from "@/components/ui/form-text-field"
import { FormBody, Screen } from "@/components/ui/screen"
import { GroupLabel } from "@/components/ui/section-header"
import { TitleBar } from "@/components/ui/title-bar"
import { showToast } from "@/components/ui/toast"
import { useUnsavedChangesGuard } from "@/components/ui/use-unsaved-changes-guard"
import { selectNextOrderNumber } from "@/lib/selectors"
import { createProfileFormSchema, createProfileFormValues } from "@/lib/settings/profile-form"
import { setNextOrderNumber } from "@/lib/settings/profile-mutations"
import { useFormatters } from "@/providers/formatters-provider"
import { useShopStore } from "@/providers/shop-provider"
import type { StackScreenProps } from "../navigation/routes"

export function BusinessProfileScreen({ route }: StackScreenProps<"BusinessProfile">) {
  const { t } = useTranslation()
  const showDialog = useDialog()
  const { formatOrderNumber } = useFormatters()
  const document = useShopStore((state) => state.document)
  const updateProfile = useShopStore((state) => state.updateProfile)
  const saveNextOrderNumber = useShopStore((state) => state.setNextOrderNumber)
  const currentNextOrderNumber = selectNextOrderNumber(document)
  const form = useForm({
    resolver: valibotResolver(createProfileFormSchema(currentNextOrderNumber)),
    defaultValues: createProfileFormValues(document.profile, currentNextOrderNumber),
  })
  const leaveScreen = useUnsavedChangesGuard(form.formState.isDirty)

  /** Resolves with true if `nextOrderNumber` was allowed, confirmed and stored. */
  async function changeNextOrderNumber(nextOrderNumber: number): Promise<boolean> {
    // The pure mutation stores nothing, so a refusal is known before the user is asked to confirm.
    const dryRun = setNextOrderNumber(document, nextOrderNumber)
    if (!dryRun.ok) {
      const message = t("settings.profile.numberIssued", {
        orderNumber: formatOrderNumber(dryRun.refusal.highestNumber),
      })
      form.setError("nextOrderNumber", { type: "refusal", message }, { shouldFocus: true })
      return false
    }

    const orderNumber = formatOrderNumber(nextOrderNumber)
    const isConfirmed = await showDialog({
      icon: "receipt-outline",
      title: t("settings.profile.confirmNumber.title", { orderNumber }),
      message: t("settings.profile.confirmNumber.message", { orderNumber }),
      confirmLabel: t("settings.profile.confirmNumber.action"),
    })
    return isConfirmed && saveNextOrderNumber(nextOrderNumber).ok
  }

  const submitForm = form.handleSubmit(async ({ nextOrderNumber, ...profile }) => {
    const isNumberChanged = nextOrderNumber !== currentNextOrderNumber
    if (isNumberChanged && !(await changeNextOrderNumber(nextOrderNumber))) return
    updateProfile(profile)
    leaveScreen()
    showToast({ message: t("settings.profile.saved") })
  })

  return (
    <Screen>
      <TitleBar leading="back" title={t("settings.businessProfile")} />
      <FormBody footer={<Button label={t("settings.profile.save")} onPress={submitForm} />}>
        <GroupLabel title={t("settings.profile.receiptGroup")} />
        <Card className="gap-3 p-4">
          <FormProvider {...form}>
            <ShopFields />
          </FormProvider>
        </Card>
        <GroupLabel title={t("settings.profile.ordersGroup")} />
        <Card className="gap-3 p-4">
          <FormTextField
            control={form.control}
            name="currency"
            label={t("settings.profile.currency")}
            hint={t("settings.profile.currencyHint")}
            autoCapitalize="none"
            autoCorrect={false}
          />
          <FormTextField
            control={form.control}
            name="callingCode"
            label={t("settings.profile.callingCode")}
            hint={t("settings.profile.callingCodeHint")}
            keyboardType="phone-pad"
          />
          <FormTextField
            control={form.control}
            name="nextOrderNumber"
            label={t("settings.profile.nextOrderNumber")}
            hint={t("settings.profile.nextOrderNumberHint")}
            keyboardType="number-pad"
            autoFocus={route.params?.shouldFocusOrderNumber}
          />
        </Card>
      </FormBody>
    </Screen>
  )
}
