import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { FooterField } from "@/components/receipt/footer-field"
import { LayoutToggles } from "@/components/receipt/layout-toggles"
import { ReceiptPreview } from "@/components/receipt/receipt-preview"
import { ReceiptTitleBar } from "@/components/receipt/receipt-title-bar"
import { ListCard } from "@/components/ui/card"
import { ListRow } from "@/components/ui/list-row"
import { FormBody, Screen, ScrollBody } from "@/components/ui/screen"
import { useWindowClass } from "@/components/ui/use-window-class"
import type { ReceiptKind } from "@/lib/receipt/receipt-content"
import { createSampleContent } from "@/lib/receipt/sample-content"
import { useToday } from "@/providers/today-provider"
import type { StackScreenProps } from "../navigation/routes"

export function ReceiptLayoutScreen({ navigation }: StackScreenProps<"ReceiptLayout">) {
  const { t } = useTranslation()
  const today = useToday()
  const { hasTwoPanes } = useWindowClass()
  const [kind, setKind] = useState<ReceiptKind>("receipt")
  const customerName = t("receipt.layout.sampleCustomer")
  const preview = (
    <ReceiptPreview
      content={createSampleContent({ kind, customerName, today })}
      label={t("receipt.layout.sampleOrder")}
      isCompact={!hasTwoPanes}
    />
  )

  return (
    <Screen>
      <ReceiptTitleBar
        title={t("receipt.layout.title")}
        selectedKind={kind}
        onSelectKind={setKind}
      />
      <View className="w-full max-w-[1120px] flex-1 flex-row self-center">
        {hasTwoPanes && (
          <View className="flex-1">
            <ScrollBody>{preview}</ScrollBody>
          </View>
        )}
        <View className="flex-1">
          <FormBody>
            {!hasTwoPanes && preview}
            <FooterField />
            <LayoutToggles />
            <ListCard>
              <ListRow
                icon="storefront-outline"
                label={t("receipt.layout.editProfile")}
                onPress={() => navigation.navigate("BusinessProfile")}
              />
            </ListCard>
          </FormBody>
        </View>
      </View>
    </Screen>
  )
}
