import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import { TabBar } from "@/components/navigation/tab-bar"
import { useWindowClass } from "@/components/ui/use-window-class"
import { FocusedShopProvider } from "@/providers/shop-provider"
import { CustomersScreen } from "../customers/customers-screen"
import { DashboardScreen } from "../dashboard/dashboard-screen"
import { OrdersScreen } from "../orders/orders-screen"
import { SettingsScreen } from "../settings/settings-screen"
import { StatisticsScreen } from "../statistics/statistics-screen"
import type { TabParamList } from "./routes"

const Tab = createBottomTabNavigator<TabParamList>()

export function TabNavigator() {
  const { hasRail } = useWindowClass()
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <FocusedShopProvider>{children}</FocusedShopProvider>}
      screenOptions={{ headerShown: false, tabBarPosition: hasRail ? "left" : "bottom" }}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Orders" component={OrdersScreen} />
      <Tab.Screen name="Customers" component={CustomersScreen} />
      <Tab.Screen name="Statistics" component={StatisticsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  )
}
