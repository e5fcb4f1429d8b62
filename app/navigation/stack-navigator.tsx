import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { useShopStore } from "@/providers/shop-provider"
import { RecoveryScreen } from "../backup/recovery-screen"
import { SnapshotsScreen } from "../backup/snapshots-screen"
import { CustomerDetailScreen } from "../customers/customer-detail-screen"
import { MeasurementFormScreen } from "../measurements/measurement-form-screen"
import { TemplateEditorScreen } from "../measurements/template-editor-screen"
import { TemplatesScreen } from "../measurements/templates-screen"
import { OnboardingScreen } from "../onboarding/onboarding-screen"
import { OrderDetailScreen } from "../orders/order-detail-screen"
import { OrderEditorScreen } from "../orders/order-editor-screen"
import { PrinterSetupScreen } from "../printing/printer-setup-screen"
import { ReceiptLayoutScreen } from "../printing/receipt-layout-screen"
import { ReceiptScreen } from "../printing/receipt-screen"
import { AboutScreen } from "../settings/about-screen"
import { BusinessProfileScreen } from "../settings/business-profile-screen"
import { LicensesScreen } from "../settings/licenses-screen"
import { BalancesScreen } from "../statistics/balances-screen"
import { StatisticsOrdersScreen } from "../statistics/statistics-orders-screen"
import { PaywallScreen } from "../subscription/paywall-screen"
import { PrivacyScreen } from "../subscription/privacy-screen"
import { TermsScreen } from "../subscription/terms-screen"
import type { StackParamList } from "./routes"
import { TabNavigator } from "./tab-navigator"

const Stack = createNativeStackNavigator<StackParamList>()

const shopScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
    <Stack.Screen name="CustomerDetail" component={CustomerDetailScreen} />
    <Stack.Screen name="Templates" component={TemplatesScreen} />
    <Stack.Screen name="Terms" component={TermsScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="PrinterSetup" component={PrinterSetupScreen} />
    <Stack.Screen name="ReceiptLayout" component={ReceiptLayoutScreen} />
    <Stack.Screen name="Receipt" component={ReceiptScreen} />
    <Stack.Screen name="Balances" component={BalancesScreen} />
    <Stack.Screen name="StatisticsOrders" component={StatisticsOrdersScreen} />
    <Stack.Screen name="BusinessProfile" component={BusinessProfileScreen} />
    <Stack.Screen name="Snapshots" component={SnapshotsScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="Licenses" component={LicensesScreen} />
    {/* Cards that slide up. A native modal would cover toasts, sheets and dialogs. */}
    <Stack.Group screenOptions={{ animation: "slide_from_bottom", animationDuration: 250 }}>
      <Stack.Screen name="OrderEditor" component={OrderEditorScreen} />
      <Stack.Screen name="MeasurementForm" component={MeasurementFormScreen} />
      <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
      <Stack.Screen name="Paywall" component={PaywallScreen} />
    </Stack.Group>
  </>
)

const SCREENS_BY_PHASE = {
  recovery: <Stack.Screen name="Recovery" component={RecoveryScreen} />,
  onboarding: <Stack.Screen name="Onboarding" component={OnboardingScreen} />,
  shop: shopScreens,
}

export function StackNavigator() {
  const phase = useShopStore((state) => {
    if (state.loadStatus === "failed") return "recovery"
    return state.document.onboardingStep ? "onboarding" : "shop"
  })
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {SCREENS_BY_PHASE[phase]}
    </Stack.Navigator>
  )
}
