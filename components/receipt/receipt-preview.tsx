import type { Ref } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { DOTS_PER_COLUMN, PAPER_SIZES, selectPaperWidth } from "@/lib/receipt/paper"
import type { OrderContent } from "@/lib/receipt/receipt-content"
import { createReceiptLines } from "@/lib/receipt/receipt-lines"
import { useFormatters } from "@/providers/formatters-provider"
import { useShopStore } from "@/providers/shop-provider"
import { useColors } from "@/providers/theme-provider"
import { ReceiptLogo } from "./receipt-logo"
import { ReceiptTextLine } from "./receipt-text-line"
import { TornEdge } from "./torn-edge"

const MARGIN_DOTS = 24
// The narrowest pane of a two-pane screen.
const MAX_CONTAINER_WIDTH = 512
// The screen's gutter and the backdrop's padding, on both sides.
const HORIZONTAL_INSETS = 56
const COLUMN_WIDTHS = { compact: 7, regular: 9 }

/** Returns the size of a dot in points. It follows the text size until the paper fills the screen. */
function useDotSize(paperDots: number, preferredColumnWidth: number): number {
  const { width, scale, fontScale } = useWindowDimensions()
  const availableWidth = Math.min(width, MAX_CONTAINER_WIDTH) - HORIZONTAL_INSETS
  const maxColumnWidth = (availableWidth / paperDots) * DOTS_PER_COLUMN
  // Whole pixels, because Android rounds the width of each character.
  const columnPixels = Math.floor(
    Math.min(preferredColumnWidth * fontScale, maxColumnWidth) * scale,
  )
  return columnPixels / scale / DOTS_PER_COLUMN
}

type ReceiptPreviewProps = {
  content: OrderContent
  /** Shown under the paper, before its width. */
  label?: string
  /** Draws the paper smaller, to leave room for controls below it. */
  isCompact?: boolean
  /** Receives the paper without its backdrop, for a capture. */
  paperRef?: Ref<View>
}

/** `content` as it prints with the shop's current layout and paper width. */
export function ReceiptPreview({ content, label, isCompact, paperRef }: ReceiptPreviewProps) {
  const { t } = useTranslation()
  const { paper } = useColors()
  const formatters = useFormatters()
  const profile = useShopStore((state) => state.document.profile)
  const layout = useShopStore((state) => state.document.receiptLayout)
  const paperWidthMm = useShopStore((state) => selectPaperWidth(state.document))

  const lines = createReceiptLines(content, { profile, layout, paperWidthMm, t, formatters })
  const paperDots = PAPER_SIZES[paperWidthMm].widthDots + 2 * MARGIN_DOTS
  const dotSize = useDotSize(paperDots, COLUMN_WIDTHS[isCompact ? "compact" : "regular"])
  const width = paperDots * dotSize
  const paperLabel = t("receipt.paperWidth", { width: paperWidthMm })

  return (
    <View className="items-center rounded-card bg-surface-muted pb-2.5 pt-4">
      <View
        ref={paperRef}
        collapsable={false}
        style={{ width, padding: MARGIN_DOTS * dotSize, backgroundColor: paper }}
      >
        {lines.map((line, index) =>
          line.kind === "logo" ? (
            <ReceiptLogo key={index} uri={line.uri} dotSize={dotSize} />
          ) : (
            <ReceiptTextLine key={index} line={line} dotSize={dotSize} />
          ),
        )}
      </View>
      <TornEdge width={width} />
      <AppText variant="caption" color="foreground-muted" align="center" className="mt-2 px-3">
        {label ? formatters.joinParts([label, paperLabel]) : paperLabel}
      </AppText>
    </View>
  )
}
