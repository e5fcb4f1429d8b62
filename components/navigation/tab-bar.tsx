import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import { clsx } from "clsx"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useStatusCounts } from "@/components/orders/use-status-counts"
import { AppLogo } from "@/components/ui/app-logo"
import { AppText } from "@/components/ui/app-text"
import { Icon } from "@/components/ui/icon"
import { Touchable } from "@/components/ui/touchable"
import { useWindowClass } from "@/components/ui/use-window-class"

const MAX_BADGE_COUNT = 99

const TAB_ICONS = {
  Dashboard: "grid",
  Orders: "receipt",
  Customers: "people",
  Statistics: "stats-chart",
  Settings: "settings",
} as const

type TabName = keyof typeof TAB_ICONS

type TabButtonProps = {
  name: TabName
  isSelected: boolean
  overdueCount: number
  onPress: () => void
  className: string
}

function TabButton({ name, isSelected, overdueCount, onPress, className }: TabButtonProps) {
  const { t } = useTranslation()
  const label = t(`tabs.${name}`)
  const color = isSelected ? "primary" : "foreground-muted"

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={overdueCount > 0 ? t("tabs.ordersWithOverdue", { overdueCount }) : label}
      onPress={onPress}
      className={clsx("items-center gap-0.5 py-2", className)}
    >
      <View
        className={clsx(
          "h-8 w-14 items-center justify-center rounded-full",
          isSelected ? "bg-primary-soft" : "bg-surface",
        )}
      >
        <Icon
          name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={22}
          color={color}
        />
      </View>
      <AppText
        variant="caption"
        weight={isSelected ? "semibold" : "medium"}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </AppText>
      {overdueCount > 0 && (
        <View className="absolute top-1 start-1/2 ms-2 min-w-[18px] rounded-full bg-danger px-1 py-px">
          <AppText
            variant="caption"
            weight="bold"
            color="danger-foreground"
            align="center"
            allowFontScaling={false}
            style={{ lineHeight: 16 }}
          >
            {Math.min(overdueCount, MAX_BADGE_COUNT)}
            {overdueCount > MAX_BADGE_COUNT && "+"}
          </AppText>
        </View>
      )}
    </Touchable>
  )
}

/** The five tabs: a bottom bar on a phone and a side rail on a tablet. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { hasRail } = useWindowClass()
  const { overdue } = useStatusCounts()

  const tabButtons = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      name={route.name as TabName}
      isSelected={index === state.index}
      overdueCount={route.name === "Orders" ? overdue : 0}
      onPress={() => {
        navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true })
        navigation.navigate(route.name, route.params)
      }}
      className={hasRail ? "mb-2" : "shrink grow"}
    />
  ))

  if (hasRail) {
    return (
      <View
        className="w-[92px] gap-3 border-e border-border bg-surface"
        style={{ paddingTop: insets.top + 12 }}
      >
        <View className="items-center">
          <AppLogo size={44} />
        </View>
        <View role="tablist">{tabButtons}</View>
      </View>
    )
  }
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {tabButtons}
    </View>
  )
}
