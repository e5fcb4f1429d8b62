import type { FlashListRef } from "@shopify/flash-list"
import { useMemo, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { BalanceRow } from "@/components/balances/balance-row"
import { OutstandingSummary } from "@/components/balances/outstanding-summary"
import { Button } from "@/components/ui/button"
import { ChipRow, ToggleChip } from "@/components/ui/chips"
import { EmptyState } from "@/components/ui/empty-state"
import type { IllustrationPaths } from "@/components/ui/illustration"
import { RecordList } from "@/components/ui/record-list"
import { Screen, ScrollBody } from "@/components/ui/screen"
import { TitleBar } from "@/components/ui/title-bar"
import {
  BALANCE_SORTS,
  listBalanceEntries,
  type BalanceEntry,
  type BalanceSort,
} from "@/lib/statistics/balance-list"
import { useShopStore } from "@/providers/shop-provider"
import type { StackScreenProps } from "../navigation/routes"

/** A receipt with a check mark. */
const PAID_RECEIPT_ILLUSTRATION: IllustrationPaths = {
  shapes: [
    "M50 34h62v100l-10.3-7-10.4 7-10.3-7-10.3 7-10.4-7-10.3 7z",
    "M114 82a21 21 0 1 0 0 42 21 21 0 0 0 0-42z",
  ],
  lines: "M63 54h36M63 69h24M105 103l6 7 12-14",
  stitches: "M63 88h26M63 104h20",
}

export function BalancesScreen({ navigation }: StackScreenProps<"Balances">) {
  const { t } = useTranslation()
  const listRef = useRef<FlashListRef<BalanceEntry>>(null)
  const document = useShopStore((state) => state.document)
  const [sort, setSort] = useState<BalanceSort>("largest")
  const entries = useMemo(() => listBalanceEntries(document, sort), [document, sort])

  const listHeader = (
    <View className="gap-3 pb-3">
      <OutstandingSummary />
      <ChipRow>
        {BALANCE_SORTS.map((option) => (
          <ToggleChip
            key={option}
            role="radio"
            label={t(`balances.sort.${option}`)}
            isSelected={option === sort}
            onPress={() => setSort(option)}
          />
        ))}
      </ChipRow>
    </View>
  )

  return (
    <Screen>
      <TitleBar leading="back" title={t("balances.title")} />
      {entries.length > 0 ? (
        <View className="w-full max-w-content flex-1 self-center">
          <RecordList
            listRef={listRef}
            data={entries}
            keyExtractor={(entry) => entry.customerId}
            renderItem={({ item }) => <BalanceRow entry={item} />}
            ListHeaderComponent={listHeader}
          />
        </View>
      ) : (
        <ScrollBody>
          <EmptyState
            illustration={PAID_RECEIPT_ILLUSTRATION}
            title={t("balances.empty.title")}
            message={t("balances.empty.message")}
          >
            <Button
              label={t("balances.empty.action")}
              onPress={() => navigation.popTo("Tabs", { screen: "Orders" })}
            />
          </EmptyState>
        </ScrollBody>
      )}
    </Screen>
  )
}
