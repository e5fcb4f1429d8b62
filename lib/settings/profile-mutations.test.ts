import { buildDocument } from "@/test/factories"
import { selectNextOrderNumber } from "../selectors"
import {
  setLanguage,
  setNextOrderNumber,
  setOnboardingStep,
  updateProfile,
} from "./profile-mutations"

describe("updateProfile", () => {
  const document = buildDocument({ profile: { address: "Main Bazaar" } })

  it("changes only the given fields", () => {
    expect(updateProfile(document, { currency: "AED" }).document.profile).toMatchObject({
      shopName: "Noor Tailors",
      address: "Main Bazaar",
      currency: "AED",
    })
  })

  it("clears an optional field given as undefined", () => {
    expect(updateProfile(document, { address: undefined }).document.profile.address).toBeUndefined()
  })

  it.each([{ shopName: "" }, { callingCode: "999" }, { logoUri: "file:///cache/logo.png" }])(
    "throws for %j",
    (input) => {
      expect(() => updateProfile(document, input)).toThrow()
    },
  )
})

describe("setLanguage", () => {
  it("sets the language before the shop has a name", () => {
    const document = buildDocument({ profile: { shopName: "" } })

    expect(setLanguage(document, "ur").document.profile.language).toBe("ur")
  })
})

describe("setOnboardingStep", () => {
  it("completes onboarding with undefined", () => {
    const document = buildDocument({ onboardingStep: "shop" })

    expect(setOnboardingStep(document, undefined).document.onboardingStep).toBeUndefined()
  })
})

describe("setNextOrderNumber", () => {
  const document = buildDocument({ orderCounter: 40 })

  it.each([41, 15_422, 999_999])("makes %i the next number after 40", (orderNumber) => {
    const result = setNextOrderNumber(document, orderNumber)

    expect(selectNextOrderNumber(result.document)).toBe(orderNumber)
  })

  it.each([1, 40])("refuses %i after 40, even if that order was deleted", (orderNumber) => {
    expect(setNextOrderNumber(document, orderNumber)).toEqual({
      ok: false,
      refusal: { reason: "number_issued", highestNumber: 40 },
    })
  })

  it("lowers a number that no order has used yet", () => {
    const raisedDocument = setNextOrderNumber(document, 154_220).document

    expect(selectNextOrderNumber(setNextOrderNumber(raisedDocument, 15_422).document)).toBe(15_422)
  })

  it("throws for a number above 999,999", () => {
    expect(() => setNextOrderNumber(document, 1_000_000)).toThrow()
  })
})
