import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { BackupSettings } from "@/components/backup/backup-settings"
import { LanguageRow } from "@/components/settings/language-row"
import { PlanCard } from "@/components/subscription/plan-card"
import { ListCard } from "@/components/ui/card"
import { ListRow } from "@/components/ui/list-row"
import { TwoColumns } from "@/components/ui/panes"
import { Screen, ScrollBody } from "@/components/ui/screen"
import { GroupLabel } from "@/components/ui/section-header"
import { TitleBar } from "@/components/ui/title-bar"
import { useShopStore } from "@/providers/shop-provider"

function ShopGroup() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const shopName = useShopStore((state) => state.document.profile.shopName)
  const templateCount = useShopStore((state) => state.document.templates.length)

  return (
    <>
      <GroupLabel title={t("settings.shopGroup")} />
      <ListCard>
        <ListRow
          icon="storefront-outline"
          label={t("settings.businessProfile")}
          value={shopName}
          onPress={() => navigation.navigate("BusinessProfile")}
        />
        <ListRow
          icon="body-outline"
          label={t("settings.templates")}
          value={String(templateCount)}
          onPress={() => navigation.navigate("Templates")}
        />
        <LanguageRow />
      </ListCard>
    </>
  )
}

function PrintingGroup() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const printer = useShopStore((state) => state.document.printer)

  return (
    <>
      <GroupLabel title={t("settings.printingGroup")} />
      <ListCard>
        <ListRow
          icon="print-outline"
          label={t("settings.printer")}
          value={printer?.name ?? t("settings.noPrinter")}
          onPress={() => navigation.navigate("PrinterSetup")}
        />
        <ListRow
          icon="receipt-outline"
          label={t("settings.receiptLayout")}
          onPress={() => navigation.navigate("ReceiptLayout")}
        />
      </ListCard>
    </>
  )
}

function AppGroup() {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <>
      <GroupLabel title={t("settings.appGroup")} />
      <ListCard>
        <ListRow
          icon="information-circle-outline"
          label={t("settings.about")}
          onPress={() => navigation.navigate("About")}
        />
      </ListCard>
    </>
  )
}

export function SettingsScreen() {
  const { t } = useTranslation()
  return (
    <Screen>
      <TitleBar title={t("tabs.Settings")} />
      <ScrollBody width="full">
        <TwoColumns
          start={
            <>
              <PlanCard />
              <ShopGroup />
            </>
          }
          end={
            <>
              <PrintingGroup />
              <BackupSettings />
              <AppGroup />
            </>
          }
        />
      </ScrollBody>
    </Screen>
  )
}
