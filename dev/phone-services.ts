import AsyncStorage from "@react-native-async-storage/async-storage"
import { reloadAppAsync } from "expo"
import { registerDevMenuItems } from "expo-dev-client"
import * as v from "valibot"
import { createNativeServices } from "@/services/native-services"
import type { Services } from "@/services/services"
import { PRINTER_MODES } from "@/test/printer.fake"
import { BILLING_MODES } from "./billing.fake"
import { applyDevOptions, devOptionsSchema } from "./dev-options"
import { SCENARIOS } from "./scenarios"

const OPTIONS_KEY = "dev:options"

const phoneOptionsSchema = v.object({
  ...devOptionsSchema.entries,
  isBillingReal: v.optional(v.boolean(), false),
  isPrinterReal: v.optional(v.boolean(), false),
})

type PhoneOptions = v.InferOutput<typeof phoneOptionsSchema>

function saveOptions(options: PhoneOptions): Promise<void> {
  return AsyncStorage.setItem(OPTIONS_KEY, JSON.stringify(options))
}

function registerMenuItems(options: PhoneOptions): Promise<void> {
  const createMenuItem = (name: string, changes: Partial<PhoneOptions>) => ({
    name,
    callback: async () => {
      await saveOptions({ ...options, ...changes })
      await reloadAppAsync()
    },
  })

  return registerDevMenuItems([
    ...SCENARIOS.map((scenario) =>
      createMenuItem(`Replace data with scenario: ${scenario}`, { scenario }),
    ),
    ...BILLING_MODES.map((billing) =>
      createMenuItem(`Billing: ${billing}`, { billing, isBillingReal: false }),
    ),
    createMenuItem("Billing: real store", { isBillingReal: true }),
    ...PRINTER_MODES.map((printer) =>
      createMenuItem(`Printer: ${printer}`, { printer, isPrinterReal: false }),
    ),
    createMenuItem("Printer: real Bluetooth", { isPrinterReal: true }),
  ])
}

export async function createDevServices(): Promise<Services> {
  const options = v.parse(
    phoneOptionsSchema,
    JSON.parse((await AsyncStorage.getItem(OPTIONS_KEY)) ?? "{}"),
  )
  // A scenario is loaded once, so that later restarts keep the user's changes.
  const persistentOptions = { ...options, scenario: undefined }
  await saveOptions(persistentOptions)
  await registerMenuItems(persistentOptions)

  const nativeServices = createNativeServices()
  const devServices = await applyDevOptions(options)
  const { billing } = options.isBillingReal ? nativeServices : devServices
  const { printer, bluetooth } = options.isPrinterReal ? nativeServices : devServices
  return { ...nativeServices, storage: devServices.storage, billing, printer, bluetooth }
}
