import { addDays } from "date-fns"
import type { Language, ShopDocument } from "@/lib/schema"
import { createDocumentStorage } from "@/services/storage/document-storage"
import type { KeyValueStorage } from "@/services/storage/key-value-storage"
import { createDemoShop } from "./demo-shop"
import { applyExtremeContent } from "./extreme-shop"

const DEMO_ORDER_COUNT = 175

type ScenarioOptions = { now: Date; language: Language }

function createFreeShop(orderCount: number, options: ScenarioOptions): ShopDocument {
  const document = createDemoShop({ orderCount, ...options })
  return {
    ...document,
    profile: { ...document.profile, logoUri: undefined },
    printer: undefined,
    entitlement: { active: false, plan: null, checkedAt: options.now.toISOString() },
  }
}

function createLapsedShop(daysSinceExpiry: number, options: ScenarioOptions): ShopDocument {
  const expiresAt = addDays(options.now, -daysSinceExpiry).toISOString()
  return {
    ...createDemoShop({ orderCount: DEMO_ORDER_COUNT, ...options }),
    entitlement: { active: true, plan: "monthly", expiresAt, checkedAt: expiresAt },
  }
}

const DOCUMENT_FACTORIES = {
  "empty-storage": () => null,
  "new-shop": (options) => ({ ...createFreeShop(0, options), lastExportedAt: undefined }),
  demo: (options) => createDemoShop({ orderCount: DEMO_ORDER_COUNT, ...options }),
  free: (options) => createFreeShop(12, options),
  "free-limit": (options) => createFreeShop(15, options),
  grace: (options) => createLapsedShop(2, options),
  expired: (options) => createLapsedShop(30, options),
  "backup-due": (options) => ({
    ...createDemoShop({ orderCount: DEMO_ORDER_COUNT, ...options }),
    lastExportedAt: addDays(options.now, -40).toISOString(),
  }),
  unreadable: (options) => createFreeShop(3, options),
  extreme: (options) => applyExtremeContent(createDemoShop({ orderCount: 15, ...options })),
  large: (options) => createDemoShop({ orderCount: 20_000, ...options }),
} satisfies Record<string, (options: ScenarioOptions) => ShopDocument | null>

export type Scenario = keyof typeof DOCUMENT_FACTORIES

export const SCENARIOS = Object.keys(DOCUMENT_FACTORIES) as Scenario[]

/** Replaces the shop in `storage` with the one of `scenario`. */
export async function seedStorage(
  storage: KeyValueStorage,
  scenario: Scenario,
  options: ScenarioOptions,
): Promise<void> {
  const listShopKeys = async () =>
    (await storage.getAllKeys()).filter((key) => key.startsWith("bakhiya:"))

  await storage.multiRemove(await listShopKeys())
  const document = DOCUMENT_FACTORIES[scenario](options)
  if (document) await createDocumentStorage(storage).saveDocument(document)
  if (scenario === "unreadable")
    await storage.multiSet((await listShopKeys()).map((key) => [key, "{"]))
}
