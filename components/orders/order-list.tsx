import type { FlashListRef } from "@shopify/flash-list"
import { useCallback, useRef } from "react"
import { LayoutAnimation } from "react-native"
import { useReducedMotion } from "react-native-reanimated"
import { MOTION_DURATION_MS } from "@/components/ui/motion"
import { RecordList } from "@/components/ui/record-list"
import { useDoubleTapGuard } from "@/components/ui/use-double-tap-guard"
import type { Order } from "@/lib/schema"
import { OrderRow } from "./order-row"

type OrderListProps = {
  orders: readonly Order[]
  selectedOrderId?: string
  scrollResetKey?: string
  onOpenOrder: (orderId: string) => void
}

export function OrderList({
  orders,
  selectedOrderId,
  scrollResetKey,
  onOpenOrder,
}: OrderListProps) {
  const listRef = useRef<FlashListRef<Order>>(null)
  const isMotionReduced = useReducedMotion()
  const runOnSingleTap = useDoubleTapGuard()

  // Shared by all rows, because a status change moves the next row's button to the same position.
  const runStatusChange = useCallback(
    (changeStatus: () => void) =>
      runOnSingleTap(() => {
        if (!isMotionReduced) {
          listRef.current?.prepareForLayoutAnimationRender()
          LayoutAnimation.configureNext(
            LayoutAnimation.create(MOTION_DURATION_MS, "easeInEaseOut", "opacity"),
          )
        }
        changeStatus()
      }),
    [isMotionReduced, runOnSingleTap],
  )

  return (
    <RecordList
      listRef={listRef}
      data={orders}
      scrollResetKey={scrollResetKey}
      keyExtractor={(order) => order.id}
      renderItem={({ item }) => (
        <OrderRow
          order={item}
          isSelected={item.id === selectedOrderId}
          onOpen={onOpenOrder}
          runStatusChange={runStatusChange}
        />
      )}
    />
  )
}
