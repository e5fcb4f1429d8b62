import { useScrollToTop } from "@react-navigation/native"
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list"
import { useEffect, type RefObject } from "react"
import { View } from "react-native"
import { FLOATING_BUTTON_CLEARANCE } from "./floating-button"
import { GUTTER } from "./screen"
import { useBottomInset } from "./use-bottom-inset"

// By default FlashList follows the first visible row when the rows are reordered.
export const NO_SCROLL_ANCHOR = { disabled: true }

function RowGap() {
  return <View className="h-2.5" />
}

type RecordListProps<Item> = FlashListProps<Item> & {
  listRef: RefObject<FlashListRef<Item> | null>
  /** The list scrolls to its start when this changes. */
  scrollResetKey?: string
}

/** A virtualized list of cards, inside the gutter and clear of the floating button. */
export function RecordList<Item>({ listRef, scrollResetKey, ...listProps }: RecordListProps<Item>) {
  const bottomInset = useBottomInset()
  useScrollToTop(listRef)

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false })
  }, [listRef, scrollResetKey])

  return (
    <FlashList
      ref={listRef}
      ItemSeparatorComponent={RowGap}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: GUTTER,
        paddingBottom: FLOATING_BUTTON_CLEARANCE + bottomInset,
      }}
      {...listProps}
    />
  )
}
