import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"
import { ToggleChip } from "@/components/ui/chips"
import { TitleBar } from "@/components/ui/title-bar"
import type { ReceiptKind } from "@/lib/receipt/receipt-content"

const RECEIPT_KINDS: ReceiptKind[] = ["receipt", "slip"]
// At the standard text size. A narrower bar has no room for the chips beside its title.
const SINGLE_ROW_MIN_WIDTH = 360

type ReceiptTitleBarProps = {
  title: string
  selectedKind: ReceiptKind
  onSelectKind: (kind: ReceiptKind) => void
}

/** A title bar with the choice between the receipt and the slip. */
export function ReceiptTitleBar({ title, selectedKind, onSelectKind }: ReceiptTitleBarProps) {
  const { t } = useTranslation()
  const { width, fontScale } = useWindowDimensions()
  const isSingleRow = width / fontScale >= SINGLE_ROW_MIN_WIDTH

  const chips = (
    <View role="radiogroup" className="flex-row gap-2">
      {RECEIPT_KINDS.map((kind) => (
        <ToggleChip
          key={kind}
          role="radio"
          label={t(`receipt.kind.${kind}`)}
          isSelected={kind === selectedKind}
          onPress={() => onSelectKind(kind)}
        />
      ))}
    </View>
  )

  return (
    <>
      <TitleBar leading="back" title={title}>
        {isSingleRow && chips}
      </TitleBar>
      {!isSingleRow && <View className="px-4 pb-3">{chips}</View>}
    </>
  )
}
