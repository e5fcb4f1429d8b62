import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/button"
import { useBackupImport } from "./use-backup-import"

export function ImportBackupButton() {
  const { t } = useTranslation()
  const importBackup = useBackupImport()
  return (
    <Button
      label={t("backup.importBackup")}
      icon="download-outline"
      variant="plain"
      onPress={importBackup}
    />
  )
}
