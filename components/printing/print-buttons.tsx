import { useTranslation } from "react-i18next"
import { shallow } from "zustand/shallow"
import { Button } from "@/components/ui/button"
import type { IconName } from "@/components/ui/icon"
import { usePrintStore } from "@/providers/print-provider"
import { usePrint } from "./use-print"

type PrintButtonsProps = { orderId: string }

type PrintButtonProps = PrintButtonsProps & { kind: "receipt" | "slip"; icon?: IconName }

function PrintButton({ orderId, kind, icon }: PrintButtonProps) {
  const { t } = useTranslation()
  const { isLocked, requestPrint } = usePrint()
  const request = { kind, orderId }
  const isBusy = usePrintStore(
    ({ requests, failure }) =>
      !failure && requests.some((queuedRequest) => shallow(queuedRequest, request)),
  )

  return (
    <Button
      label={t(`printer.buttons.${kind}`)}
      accessibilityLabel={t(`printer.print.${kind}`)}
      variant="outline"
      icon={icon}
      isBusy={isBusy}
      isLocked={isLocked}
      onPress={() => requestPrint(request)}
      className="grow"
    />
  )
}

export function PrintButtons({ orderId }: PrintButtonsProps) {
  return (
    <>
      <PrintButton orderId={orderId} kind="receipt" icon="print-outline" />
      <PrintButton orderId={orderId} kind="slip" />
    </>
  )
}
