import { backup } from "./backup"
import { balances } from "./balances"
import { calendar } from "./calendar"
import { common } from "./common"
import { contact } from "./contact"
import { customerForm } from "./customer-form"
import { customers } from "./customers"
import { dashboard } from "./dashboard"
import { legal } from "./legal"
import { measurements } from "./measurements"
import { onboarding } from "./onboarding"
import { orderDetail } from "./order-detail"
import { orderEditor } from "./order-editor"
import { orders } from "./orders"
import { payments } from "./payments"
import { printer } from "./printer"
import { profile } from "./profile"
import { receipt } from "./receipt"
import { settings } from "./settings"
import { shell } from "./shell"
import { statistics } from "./statistics"
import { subscription } from "./subscription"
import { tabs } from "./tabs"
import { templates } from "./templates"
import { unsavedChanges } from "./unsaved-changes"
import { validation } from "./validation"

export const en = {
  backup,
  balances,
  calendar,
  common,
  contact,
  customerForm,
  customers,
  dashboard,
  legal,
  measurements,
  onboarding,
  orderDetail,
  orderEditor,
  orders,
  payments,
  printer,
  profile,
  receipt,
  settings,
  shell,
  statistics,
  subscription,
  tabs,
  templates,
  unsavedChanges,
  validation,
}
