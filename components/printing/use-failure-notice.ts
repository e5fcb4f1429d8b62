import { useTranslation } from "react-i18next"
import type { IconName } from "@/components/ui/icon"
import type { Tone } from "@/components/ui/tones"
import { useServices } from "@/providers/services-provider"
import type { PrintFailure } from "@/store/print-store"

type Appearance = { icon: IconName; tone: Tone }

const APPEARANCES: Record<PrintFailure, Appearance> = {
  off: { icon: "bluetooth", tone: "warning" },
  denied: { icon: "lock-closed-outline", tone: "warning" },
  unreachable: { icon: "print-outline", tone: "danger" },
  interrupted: { icon: "print-outline", tone: "danger" },
  pairing_failed: { icon: "unlink-outline", tone: "danger" },
  unsupported: { icon: "alert-circle-outline", tone: "warning" },
  no_printer: { icon: "print-outline", tone: "primary" },
  encoding_failed: { icon: "alert-circle-outline", tone: "danger" },
  subscription_required: { icon: "lock-closed-outline", tone: "warning" },
}

/** Returns how `failure` is presented: what happened, and how the user can fix it. */
export function useFailureNotice(
  failure: PrintFailure,
): Appearance & { title: string; message: string } {
  const { t } = useTranslation()
  const { bluetooth } = useServices()
  const permissionName = t(`printer.permissionNames.${bluetooth.permissionName}`)

  return {
    ...APPEARANCES[failure],
    title: t(`printer.failureTitles.${failure === "interrupted" ? "unreachable" : failure}`),
    message: t(`printer.failureMessages.${failure}`, { permissionName }),
  }
}
