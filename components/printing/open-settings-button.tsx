import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/button"
import { useServices } from "@/providers/services-provider"

const SETTINGS_PAGES = { off: "bluetooth", denied: "app" } as const

type OpenSettingsButtonProps = { failure: keyof typeof SETTINGS_PAGES; size?: "small" }

/** Opens the page of the system settings on which the user can fix `failure`. */
export function OpenSettingsButton({ failure, size }: OpenSettingsButtonProps) {
  const { t } = useTranslation()
  const { links } = useServices()
  return (
    <Button
      label={t("printer.openSettings")}
      size={size}
      onPress={() => links.openSystemSettings(SETTINGS_PAGES[failure])}
    />
  )
}
