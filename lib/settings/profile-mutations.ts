import * as v from "valibot"
import { acceptMutation, refuseMutation, type MutationResult } from "../mutation"
import { profileSchema, type BusinessProfile, type Language, type ShopDocument } from "../schema"

export type ProfileInput = Partial<Omit<BusinessProfile, "id" | "language" | "minimumOrderNumber">>

export function updateProfile(document: ShopDocument, input: ProfileInput): MutationResult {
  const profile = v.parse(profileSchema, { ...document.profile, ...input })
  return acceptMutation({ ...document, profile })
}

export function setLanguage(document: ShopDocument, language: Language): MutationResult {
  return acceptMutation({ ...document, profile: { ...document.profile, language } })
}

/** Moves onboarding to `onboardingStep`. `undefined` completes it. */
export function setOnboardingStep(
  document: ShopDocument,
  onboardingStep: ShopDocument["onboardingStep"],
): MutationResult {
  return acceptMutation({ ...document, onboardingStep })
}

/** Makes `minimumOrderNumber` the next order number. Refuses a number that is not above all issued. */
export function setNextOrderNumber(
  document: ShopDocument,
  minimumOrderNumber: number,
): MutationResult<{ reason: "number_issued"; highestNumber: number }> {
  if (minimumOrderNumber <= document.orderCounter) {
    return refuseMutation({ reason: "number_issued", highestNumber: document.orderCounter })
  }
  const profile = v.parse(profileSchema, { ...document.profile, minimumOrderNumber })
  return acceptMutation({ ...document, profile })
}
