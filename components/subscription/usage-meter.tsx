import { clsx } from "clsx"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { FREE_ORDER_LIMIT } from "@/lib/subscription/feature-gate"

// A long tick between orders and a short one in the middle of each.
const TICK_HEIGHT_CLASSES = Array.from({ length: 2 * FREE_ORDER_LIMIT - 1 }, (_, index) =>
  index % 2 === 0 ? "h-2" : "h-3.5",
)

type UsageMeterProps = { orderCount: number }

/** A tape measure that fills as the free orders are used. */
export function UsageMeter({ orderCount }: UsageMeterProps) {
  const { t } = useTranslation()
  const usedCount = Math.min(orderCount, FREE_ORDER_LIMIT)

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("subscription.usageMeter")}
      aria-valuemin={0}
      aria-valuemax={FREE_ORDER_LIMIT}
      aria-valuenow={usedCount}
      className="h-6 flex-row overflow-hidden rounded-md bg-paper"
    >
      <View className="bg-accent" style={{ width: `${(usedCount / FREE_ORDER_LIMIT) * 100}%` }} />
      <View className="absolute inset-0 flex-row justify-evenly opacity-60">
        {TICK_HEIGHT_CLASSES.map((heightClass, index) => (
          <View key={index} className={clsx("w-px bg-accent-foreground", heightClass)} />
        ))}
      </View>
    </View>
  )
}
