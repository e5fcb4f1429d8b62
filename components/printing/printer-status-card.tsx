import { useTranslation } from "react-i18next"
import { Card } from "@/components/ui/card"
import { EmptyState } from "@/components/ui/empty-state"
import { useConnectionStore } from "@/providers/print-provider"
import { PRINTER_ILLUSTRATION } from "./printer-illustration"

export function PrinterStatusCard() {
  const { t } = useTranslation()
  const isConnected = useConnectionStore((state) => state.connection === "connected")
  const status = isConnected ? "ready" : "checking"

  return (
    <Card>
      <EmptyState
        isCompact
        illustration={PRINTER_ILLUSTRATION}
        title={t(`printer.${status}.title`)}
        message={t(`printer.${status}.message`)}
      />
    </Card>
  )
}
