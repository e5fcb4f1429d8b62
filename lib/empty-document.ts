import { createBuiltInTemplates } from "./measurements/built-in-templates"
import type { MutationContext } from "./mutation"
import { DOCUMENT_VERSION, type Entitlement, type Language, type ShopDocument } from "./schema"

export const UNCHECKED_ENTITLEMENT: Entitlement = {
  active: false,
  plan: null,
  checkedAt: new Date(0).toISOString(),
}

/** Returns the document of a fresh install, at the first onboarding step. */
export function createEmptyDocument(
  language: Language,
  { now, createId }: MutationContext,
): ShopDocument {
  return {
    version: DOCUMENT_VERSION,
    onboardingStep: "language",
    profile: { id: createId(), shopName: "", currency: "Rs", language, callingCode: "92" },
    customers: [],
    templates: createBuiltInTemplates(now.toISOString()),
    measurementSets: [],
    orders: [],
    payments: [],
    orderCounter: 0,
    receiptLayout: {
      showLogo: true,
      showAddress: true,
      showPhone: true,
      showItems: true,
      showPayments: true,
      showMeasurementsOnSlip: true,
      footer: "",
    },
    entitlement: UNCHECKED_ENTITLEMENT,
  }
}
