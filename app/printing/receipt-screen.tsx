import { useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useShallow } from "zustand/react/shallow"
import { MissingOrder } from "@/components/orders/missing-order"
import { PrintButtons } from "@/components/printing/print-buttons"
import { ReceiptPreview } from "@/components/receipt/receipt-preview"
import { ReceiptTitleBar } from "@/components/receipt/receipt-title-bar"
import { ShareImageButton } from "@/components/receipt/share-image-button"
import { ListCard } from "@/components/ui/card"
import { ListRow } from "@/components/ui/list-row"
import { Screen, ScrollBody } from "@/components/ui/screen"
import { padOrderNumber } from "@/lib/orders/order-number"
import { selectOrderContent, type ReceiptKind } from "@/lib/receipt/receipt-content"
import { useFormatters } from "@/providers/formatters-provider"
import { useShopStore } from "@/providers/shop-provider"
import type { StackScreenProps } from "../navigation/routes"

export function ReceiptScreen({ navigation, route }: StackScreenProps<"Receipt">) {
  const { orderId } = route.params
  const { t } = useTranslation()
  const { formatOrderNumber } = useFormatters()
  const paperRef = useRef<View>(null)
  const [kind, setKind] = useState<ReceiptKind>("receipt")
  const content = useShopStore(
    useShallow((state) => selectOrderContent(state.document, orderId, kind)),
  )

  if (!content) return <MissingOrder />

  const orderNumber = content.order.number
  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <PrintButtons orderId={orderId} />
      <ShareImageButton
        viewRef={paperRef}
        fileName={`${kind}-${padOrderNumber(orderNumber)}.png`}
      />
    </View>
  )

  return (
    <Screen>
      <ReceiptTitleBar
        title={t("orderDetail.title", { orderNumber: formatOrderNumber(orderNumber) })}
        selectedKind={kind}
        onSelectKind={setKind}
      />
      <ScrollBody width="form" footer={footer}>
        <ReceiptPreview content={content} paperRef={paperRef} />
        <ListCard>
          <ListRow
            icon="options-outline"
            label={t("receipt.layout.title")}
            onPress={() => navigation.navigate("ReceiptLayout")}
          />
        </ListCard>
      </ScrollBody>
    </Screen>
  )
}
