import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { ListCard } from "@/components/ui/card"
import { GroupLabel } from "@/components/ui/section-header"
import { Skeleton } from "@/components/ui/skeleton"
import { Touchable } from "@/components/ui/touchable"
import { useConnectionStore } from "@/providers/print-provider"
import { useColors } from "@/providers/theme-provider"
import type { PrinterDevice } from "@/services/printing/printer-transport"
import { DeviceRow } from "./device-row"

type PairButtonProps = { device: PrinterDevice }

function PairButton({ device }: PairButtonProps) {
  const { t } = useTranslation()
  const colors = useColors()
  const pairingDeviceId = useConnectionStore((state) => state.pairingDeviceId)
  const pairPrinter = useConnectionStore((state) => state.pairPrinter)
  const isPairing = pairingDeviceId === device.id
  const isDisabled = pairingDeviceId !== null

  return (
    <Touchable aria-busy={isPairing} disabled={isDisabled} onPress={() => pairPrinter(device)}>
      <DeviceRow
        icon={device.isKnownPrinter ? "print-outline" : "bluetooth"}
        tone={device.isKnownPrinter ? "primary" : "neutral"}
        name={device.name}
        status={isPairing ? t("printer.connection.connecting") : undefined}
      >
        {isPairing && <ActivityIndicator aria-hidden color={colors.primary} />}
        {!isDisabled && (
          <AppText variant="label" weight="semibold" color="primary">
            {t("printer.scan.pair")}
          </AppText>
        )}
      </DeviceRow>
    </Touchable>
  )
}

function DeviceSkeleton() {
  return (
    <View className="h-[68px] flex-row items-center gap-3">
      <Skeleton className="size-10 rounded-full" />
      <Skeleton className="h-4 w-2/5 rounded-full" />
    </View>
  )
}

type DeviceListProps = { devices: PrinterDevice[]; isScanning: boolean }

/** The results of a scan, known printers first. A device can be paired before the scan ends. */
export function DeviceList({ devices, isScanning }: DeviceListProps) {
  const { t } = useTranslation()
  const sortedDevices = [...devices].sort(
    (first, second) => Number(second.isKnownPrinter) - Number(first.isKnownPrinter),
  )

  return (
    <>
      <GroupLabel title={t(isScanning ? "printer.scan.searching" : "printer.scan.results")} />
      <ListCard>
        {sortedDevices.map((device) => (
          <PairButton key={device.id} device={device} />
        ))}
        {isScanning && <DeviceSkeleton />}
        {isScanning && <DeviceSkeleton />}
      </ListCard>
      <AppText variant="label" color="foreground-muted" className="px-1">
        {t("printer.scan.pinHint")}
      </AppText>
    </>
  )
}
