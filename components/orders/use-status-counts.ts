import { useMemo } from "react"
import { countOrdersByStatus, type StatusCounts } from "@/lib/orders/order-status"
import { useShopStore } from "@/providers/shop-provider"
import { useToday } from "@/providers/today-provider"

export function useStatusCounts(): StatusCounts {
  const orders = useShopStore((state) => state.document.orders)
  const today = useToday()
  return useMemo(() => countOrdersByStatus(orders, today), [orders, today])
}
