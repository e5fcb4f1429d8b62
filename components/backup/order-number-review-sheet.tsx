import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { Button } from "@/components/ui/button"
import { NoticeBanner } from "@/components/ui/notice"
import { Sheet } from "@/components/ui/sheet"
import { countRecords } from "@/lib/backup/record-counts"
import { selectNextOrderNumber } from "@/lib/selectors"
import { useBackupStore } from "@/providers/backup-provider"
import { useFormatters } from "@/providers/formatters-provider"
import { useShopStore } from "@/providers/shop-provider"
import { useBackupFormatters } from "./use-backup-formatters"

/** Follows an import or a restore, because customers may hold receipts that the copy lacks. */
export function OrderNumberReviewSheet() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { formatOrderNumber } = useFormatters()
  const { formatRecordCounts } = useBackupFormatters()
  const document = useShopStore((state) => state.document)
  const finishReview = useBackupStore((state) => state.finishOrderNumberReview)

  function openBusinessProfile() {
    void finishReview()
    navigation.navigate("BusinessProfile", { shouldFocusOrderNumber: true })
  }

  return (
    <Sheet title={t("backup.review.title")} onClose={finishReview}>
      <NoticeBanner
        icon="checkmark-circle"
        tone="success"
        message={formatRecordCounts(countRecords(document))}
      />
      <View className="gap-1 rounded-card bg-background p-4">
        <AppText variant="label" weight="semibold" color="foreground-muted" align="center">
          {t("backup.review.nextOrderNumber")}
        </AppText>
        <AppText variant="display" align="center">
          {formatOrderNumber(selectNextOrderNumber(document))}
        </AppText>
        <AppText variant="label" color="foreground-muted" align="center">
          {t("backup.review.message")}
        </AppText>
      </View>
      <Button label={t("backup.review.keep")} onPress={finishReview} />
      <Button label={t("backup.review.raise")} variant="outline" onPress={openBusinessProfile} />
    </Sheet>
  )
}
