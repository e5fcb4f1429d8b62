import AsyncStorage from "@react-native-async-storage/async-storage"
import * as v from "valibot"
import { LANGUAGES } from "@/lib/schema"
import type { Services } from "@/services/services"
import { createDocumentStorage } from "@/services/storage/document-storage"
import { createFakePrintingServices, PRINTER_MODES } from "@/test/printer.fake"
import { BILLING_MODES, createFakeBilling } from "./billing.fake"
import { createMemoryStorage } from "./memory-storage"
import { SCENARIOS, seedStorage } from "./scenarios"

export const devOptionsSchema = v.object({
  scenario: v.optional(v.picklist(SCENARIOS)),
  language: v.optional(v.picklist(LANGUAGES)),
  billing: v.optional(v.picklist(BILLING_MODES), "succeed"),
  printer: v.optional(v.picklist(PRINTER_MODES), "ready"),
})

export type DevOptions = v.InferOutput<typeof devOptionsSchema>

type DevServices = Pick<Services, "storage" | "clock" | "billing" | "printer" | "bluetooth">

/** Loads the scenario of `options`, if any, and returns the services that `options` select. */
export async function applyDevOptions({
  scenario,
  language,
  billing,
  printer,
}: DevOptions): Promise<DevServices> {
  const clock = { now: () => new Date() }
  const storage = scenario === "large" ? createMemoryStorage() : AsyncStorage
  if (scenario)
    await seedStorage(storage, scenario, { now: clock.now(), language: language ?? "en" })

  // An unreadable document is left for the app to report.
  const documentStorage = createDocumentStorage(storage)
  const document = await documentStorage.loadDocument().catch(() => null)
  if (document && language) {
    await documentStorage.saveDocument({ ...document, profile: { ...document.profile, language } })
  }

  return {
    storage,
    clock,
    billing: createFakeBilling({ clock, mode: billing, entitlement: document?.entitlement }),
    ...createFakePrintingServices(printer),
  }
}
