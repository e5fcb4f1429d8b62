import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { ListCard } from "@/components/ui/card"
import { useDialog } from "@/components/ui/dialog"
import { ListRow } from "@/components/ui/list-row"
import { GroupLabel } from "@/components/ui/section-header"
import { TextButton } from "@/components/ui/text-button"
import type { PrinterConfig } from "@/lib/schema"
import { useConnectionStore } from "@/providers/print-provider"
import { useShopStore } from "@/providers/shop-provider"
import { DeviceRow } from "./device-row"
import { PaperWidthPicker } from "./paper-width-picker"

const CONNECTION_TONES = {
  disconnected: "neutral",
  connecting: "primary",
  connected: "success",
} as const

type PairedPrinterProps = { printer: PrinterConfig }

/** The body of Printer setup once `printer` is paired. */
export function PairedPrinter({ printer }: PairedPrinterProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const showDialog = useDialog()
  const connection = useConnectionStore((state) => state.connection)
  const forgetPrinter = useConnectionStore((state) => state.forgetPrinter)
  const setPrinter = useShopStore((state) => state.setPrinter)

  async function confirmForget() {
    const isConfirmed = await showDialog({
      icon: "print-outline",
      title: t("printer.forget.title", { name: printer.name }),
      message: t("printer.forget.message"),
      confirmLabel: t("printer.forget.confirm"),
      isDestructive: true,
    })
    if (isConfirmed) await forgetPrinter()
  }

  return (
    <>
      <GroupLabel title={t("printer.yourPrinter")} />
      <ListCard>
        <DeviceRow
          icon="print-outline"
          tone={CONNECTION_TONES[connection]}
          name={printer.name}
          status={t(`printer.connection.${connection}`)}
        >
          <TextButton label={t("printer.forget.action")} onPress={confirmForget} />
        </DeviceRow>
      </ListCard>
      <GroupLabel title={t("printer.paper.title")} />
      <PaperWidthPicker
        value={printer.paperWidthMm}
        onChange={(paperWidthMm) => setPrinter({ ...printer, paperWidthMm })}
      />
      <ListCard className="mt-1 py-1">
        <ListRow
          icon="receipt-outline"
          label={t("settings.receiptLayout")}
          description={t("printer.layoutDescription")}
          onPress={() => navigation.navigate("ReceiptLayout")}
        />
      </ListCard>
    </>
  )
}
