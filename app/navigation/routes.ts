import type { NavigatorScreenParams } from "@react-navigation/native"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"
import type { OrderFilter } from "@/lib/orders/order-filter"
import type { OrderFormSource } from "@/lib/orders/order-form"
import type { StatisticsOrderQuery } from "@/lib/statistics/order-query"
import type { GatedFeature } from "@/lib/subscription/feature-gate"

export type TabParamList = {
  Dashboard: undefined
  /** Each new `requestId` resets the search and applies `filter`. */
  Orders: { requestId: string; filter: OrderFilter; shouldFocusSearch: boolean } | undefined
  Customers: undefined
  Statistics: undefined
  Settings: undefined
}

export type StackParamList = {
  Onboarding: undefined
  Recovery: undefined
  Tabs: NavigatorScreenParams<TabParamList> | undefined
  OrderDetail: { orderId: string }
  OrderEditor: OrderFormSource
  CustomerDetail: { customerId: string }
  MeasurementForm: { customerId: string; setId?: string }
  Templates: undefined
  TemplateEditor: { templateId?: string; sourceTemplateId?: string }
  Paywall: { feature?: GatedFeature }
  Terms: undefined
  Privacy: undefined
  PrinterSetup: undefined
  ReceiptLayout: undefined
  Receipt: { orderId: string }
  Balances: undefined
  StatisticsOrders: StatisticsOrderQuery
  BusinessProfile: { shouldFocusOrderNumber: boolean } | undefined
  Snapshots: undefined
  About: undefined
  Licenses: undefined
}

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types useNavigation().
    interface RootParamList extends StackParamList {}
  }
}
