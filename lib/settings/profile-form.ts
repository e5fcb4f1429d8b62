import * as v from "valibot"
import { createLineInputSchema } from "../input-schemas"
import { removePhonePunctuation } from "../phone"
import { MAX_ORDER_NUMBER, profileSchema, type BusinessProfile } from "../schema"
import { normalizeNumericText } from "../text"
import { createShopFormValues, shopFormSchema, type ShopFormValues } from "./shop-form"

// An integer that is ungrouped, grouped in thousands (115,422) or grouped in lakhs (1,15,422).
const ORDER_NUMBER_PATTERN = /^(\d+|\d{1,3}([, ]\d{2,3})*[, ]\d{3})$/

export type ProfileFormValues = ShopFormValues &
  Record<"currency" | "callingCode" | "nextOrderNumber", string>

export type ProfileFormOutput = v.InferOutput<typeof shopFormSchema> &
  Pick<BusinessProfile, "currency" | "callingCode"> & { nextOrderNumber: number }

/** Reduces `+92`, `0092` or `(+92)`, in any digits, to `92`. */
function normalizeCallingCode(text: string): string {
  return removePhonePunctuation(text).replace(/^\+?0*/, "")
}

/** Returns the integer parsed from `text`, such as `#15,422`, or null. */
function parseOrderNumber(text: string): number | null {
  const numberText = normalizeNumericText(text).replace(/^# ?| ?#$/, "")
  return ORDER_NUMBER_PATTERN.test(numberText) ? Number(numberText.replace(/[, ]/g, "")) : null
}

/**
 * `currentNextOrderNumber` is always valid, so a shop whose counter has passed MAX_ORDER_NUMBER
 * can still save the other fields.
 */
export function createProfileFormSchema(
  currentNextOrderNumber: number,
): v.GenericSchema<ProfileFormValues, ProfileFormOutput> {
  return v.object({
    ...shopFormSchema.entries,
    currency: createLineInputSchema(profileSchema.entries.currency),
    callingCode: v.pipe(
      v.string(),
      v.transform(normalizeCallingCode),
      profileSchema.entries.callingCode,
    ),
    nextOrderNumber: v.pipe(
      v.string(),
      v.transform(parseOrderNumber),
      v.number("orderNumberInvalid"),
      v.check(
        (number) =>
          number === currentNextOrderNumber || (number >= 1 && number <= MAX_ORDER_NUMBER),
        "orderNumberInvalid",
      ),
    ),
  })
}

export function createProfileFormValues(
  profile: BusinessProfile,
  nextOrderNumber: number,
): ProfileFormValues {
  return {
    ...createShopFormValues(profile),
    currency: profile.currency,
    callingCode: profile.callingCode,
    nextOrderNumber: String(nextOrderNumber),
  }
}
