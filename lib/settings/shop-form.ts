import * as v from "valibot"
import {
  allowBlankInput,
  createLineInputSchema,
  createOptionalTextInputSchema,
  phoneInputSchema,
} from "../input-schemas"
import { profileSchema, type BusinessProfile } from "../schema"

/** The fields that Onboarding and the business profile share. */
export const shopFormSchema = v.object({
  shopName: createLineInputSchema(profileSchema.entries.shopName),
  address: createOptionalTextInputSchema(profileSchema.entries.address),
  phone: allowBlankInput(phoneInputSchema),
  logoUri: createOptionalTextInputSchema(profileSchema.entries.logoUri),
})

export type ShopFormValues = v.InferInput<typeof shopFormSchema>

export function createShopFormValues({
  shopName,
  address = "",
  phone = "",
  logoUri = "",
}: BusinessProfile): ShopFormValues {
  return { shopName, address, phone, logoUri }
}
