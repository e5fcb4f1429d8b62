import { useTranslation } from "react-i18next"
import { EmptyState, NO_RESULTS_ILLUSTRATION } from "@/components/ui/empty-state"
import { NoticeBanner } from "@/components/ui/notice"
import { useConnectionStore } from "@/providers/print-provider"
import { useServices } from "@/providers/services-provider"
import { isBluetoothFailure } from "@/store/printer-connection-store"
import { DeviceList } from "./device-list"
import { PRINTER_ILLUSTRATION } from "./printer-illustration"

/** The body of Printer setup while no printer is paired. */
export function PrinterSearch() {
  const { t } = useTranslation()
  const { bluetooth } = useServices()
  const scanStatus = useConnectionStore((state) => state.scanStatus)
  const devices = useConnectionStore((state) => state.devices)
  const failure = useConnectionStore((state) => state.failure)

  if (isBluetoothFailure(failure) || (failure && devices.length === 0)) return null
  if (scanStatus === "scanning") return <DeviceList devices={devices} isScanning />
  if (scanStatus === "idle") {
    return (
      <EmptyState
        illustration={PRINTER_ILLUSTRATION}
        title={t("printer.firstUse.title")}
        message={t("printer.firstUse.message")}
      />
    )
  }

  return (
    <>
      {devices.length > 0 ? (
        <DeviceList devices={devices} isScanning={false} />
      ) : (
        <EmptyState
          illustration={NO_RESULTS_ILLUSTRATION}
          title={t("printer.scan.emptyTitle")}
          message={t("printer.scan.emptyMessage")}
        />
      )}
      {bluetooth.permissionName === "location" && (
        <NoticeBanner
          icon="location-outline"
          tone="info"
          message={t("printer.scan.locationHint")}
        />
      )}
    </>
  )
}
