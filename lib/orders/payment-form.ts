import * as v from "valibot"
import { createAmountInputSchema, createOptionalTextInputSchema } from "../input-schemas"
import { paymentSchema } from "../schema"

export const paymentFormSchema = v.object({
  amount: createAmountInputSchema(paymentSchema.entries.amount),
  method: paymentSchema.entries.method,
  paidAt: paymentSchema.entries.paidAt,
  note: createOptionalTextInputSchema(paymentSchema.entries.note),
})
