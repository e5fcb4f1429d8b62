import * as v from "valibot"
import { waitForMilliseconds } from "../async"
import {
  customerSchema,
  measurementSetSchema,
  orderSchema,
  paymentSchema,
  shopDocumentSchema,
  templateSchema,
  type Entitlement,
  type ShopDocument,
} from "../schema"
import { satisfiesInvariants } from "./invariants"

const RECORD_BATCH_SIZE = 200

const UNCHECKED_ENTITLEMENT: Entitlement = {
  active: false,
  plan: null,
  checkedAt: new Date(0).toISOString(),
}

// `trim` also removes a byte order mark.
const jsonSchema = v.pipe(v.string(), v.trim(), v.parseJson())

/** A document whose records are not validated yet. */
const envelopeSchema = v.object({
  ...v.omit(shopDocumentSchema, ["onboardingStep"]).entries,
  ...v.entriesFromList(
    ["customers", "templates", "measurementSets", "orders", "payments"],
    v.array(v.unknown()),
  ),
})

type Envelope = v.InferOutput<typeof envelopeSchema>

const FILE_SCHEMAS = {
  // Anyone can edit a backup, so its entitlement and printer are never read.
  backup: v.pipe(
    jsonSchema,
    v.omit(envelopeSchema, ["entitlement", "printer"]),
    v.transform((envelope): Envelope => ({ ...envelope, entitlement: UNCHECKED_ENTITLEMENT })),
  ),
  snapshot: v.pipe(jsonSchema, envelopeSchema),
}

export type DocumentFileKind = keyof typeof FILE_SCHEMAS

/** Yields the completed fraction, from 0 to 1, after each batch of records. */
type ParseSteps<Result> = Generator<number, Result>

/** Throws a ValiError at the first invalid record of `envelope`. */
function* parseRecords(envelope: Envelope): ParseSteps<ShopDocument> {
  const { customers, templates, measurementSets, orders, payments } = envelope
  const recordCount =
    customers.length + templates.length + measurementSets.length + orders.length + payments.length
  let parsedCount = 0

  function* parseCollection<Item>(
    schema: v.GenericSchema<Item>,
    inputs: unknown[],
  ): ParseSteps<Item[]> {
    const records: Item[] = []
    for (const input of inputs) {
      records.push(v.parse(schema, input))
      parsedCount += 1
      if (parsedCount % RECORD_BATCH_SIZE === 0) yield parsedCount / recordCount
    }
    return records
  }

  return {
    ...envelope,
    customers: yield* parseCollection(customerSchema, customers),
    templates: yield* parseCollection(templateSchema, templates),
    measurementSets: yield* parseCollection(measurementSetSchema, measurementSets),
    orders: yield* parseCollection(orderSchema, orders),
    payments: yield* parseCollection(paymentSchema, payments),
  }
}

function raiseCounterToHighestOrderNumber(document: ShopDocument): ShopDocument {
  let { orderCounter } = document
  for (const order of document.orders) orderCounter = Math.max(orderCounter, order.number)
  return { ...document, orderCounter }
}

function* parseFile(kind: DocumentFileKind, text: string): ParseSteps<ShopDocument | null> {
  try {
    const envelope = v.parse(FILE_SCHEMAS[kind], text)
    const document = raiseCounterToHighestOrderNumber(yield* parseRecords(envelope))
    return satisfiesInvariants(document) ? document : null
  } catch (error) {
    if (v.isValiError(error)) return null
    throw error
  }
}

/** Returns the document in `text`, with an inactive entitlement, or null if any part is invalid. */
export function parseBackup(text: string): ShopDocument | null {
  const steps = parseFile("backup", text)
  let step = steps.next()
  while (!step.done) step = steps.next()
  return step.value
}

/** Parses as `parseBackup` does, and lets the app render after each call of `onProgress`. */
export async function parseFileWithProgress(
  kind: DocumentFileKind,
  text: string,
  onProgress: (fraction: number) => void,
): Promise<ShopDocument | null> {
  const steps = parseFile(kind, text)
  let step = steps.next()
  while (!step.done) {
    onProgress(step.value)
    await waitForMilliseconds(0)
    step = steps.next()
  }
  return step.value
}
