import * as v from "valibot"
import { waitForMilliseconds } from "../async"
import { UNCHECKED_ENTITLEMENT } from "../empty-document"
import {
  COLLECTION_NAMES,
  customerSchema,
  DOCUMENT_VERSION,
  measurementSetSchema,
  orderSchema,
  paymentSchema,
  shopDocumentSchema,
  templateSchema,
  type CollectionName,
  type ShopDocument,
} from "../schema"
import { satisfiesInvariants } from "./invariants"

const RECORD_BATCH_SIZE = 200

// `trim` also removes a byte order mark.
const jsonSchema = v.pipe(v.string(), v.trim(), v.parseJson())

/** Distinguishes a document of any version from another app's JSON. */
const signatureSchema = v.object({
  version: v.number(),
  profile: v.object({ shopName: v.unknown() }),
})

/** A document whose records are not validated yet. */
const envelopeSchema = v.object({
  ...v.omit(shopDocumentSchema, ["onboardingStep"]).entries,
  ...v.entriesFromList(COLLECTION_NAMES, v.array(v.unknown())),
})

type Envelope = v.InferOutput<typeof envelopeSchema>

const FILE_SCHEMAS = {
  // Anyone can edit a backup, so its entitlement and printer are never read.
  backup: v.pipe(
    v.omit(envelopeSchema, ["entitlement", "printer"]),
    v.transform((envelope): Envelope => ({ ...envelope, entitlement: UNCHECKED_ENTITLEMENT })),
  ),
  snapshot: envelopeSchema,
}

export type DocumentFileKind = keyof typeof FILE_SCHEMAS

export type FileDefect =
  | { cause: "malformed_json" | "foreign_format" | "newer_version" | "broken_invariant" }
  | { cause: "invalid_field"; fieldPath: string }

type ParseResult = { ok: true; document: ShopDocument } | { ok: false; defect: FileDefect }

/** Yields the completed fraction, from 0 to 1, after each batch of records. */
type ParseSteps<Result> = Generator<number, Result>

class FileDefectError extends Error {
  constructor(readonly defect: FileDefect) {
    super(`Document file has the defect ${defect.cause}`)
  }
}

/** `inputPath` is the position of `input` in the document, such as `["orders", 2]`. */
function parseValue<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
  inputPath: (string | number)[],
): Output {
  const result = v.safeParse(schema, input, { abortEarly: true })
  if (result.success) return result.output
  const fieldPath = inputPath.concat(v.getDotPath(result.issues[0]) ?? []).join(".")
  throw new FileDefectError({ cause: "invalid_field", fieldPath })
}

function parseEnvelope(kind: DocumentFileKind, text: string): Envelope {
  const { success, output: json } = v.safeParse(jsonSchema, text)
  if (!success) throw new FileDefectError({ cause: "malformed_json" })
  if (!v.is(signatureSchema, json)) throw new FileDefectError({ cause: "foreign_format" })
  if (json.version > DOCUMENT_VERSION) throw new FileDefectError({ cause: "newer_version" })
  return parseValue(FILE_SCHEMAS[kind], json, [])
}

function* parseRecords(envelope: Envelope): ParseSteps<ShopDocument> {
  const recordCount = COLLECTION_NAMES.reduce((sum, name) => sum + envelope[name].length, 0)
  let parsedCount = 0

  function* parseCollection<Item>(
    name: CollectionName,
    schema: v.GenericSchema<unknown, Item>,
  ): ParseSteps<Item[]> {
    const records: Item[] = []
    for (const input of envelope[name]) {
      records.push(parseValue(schema, input, [name, records.length]))
      parsedCount += 1
      if (parsedCount % RECORD_BATCH_SIZE === 0) yield parsedCount / recordCount
    }
    return records
  }

  return {
    ...envelope,
    customers: yield* parseCollection("customers", customerSchema),
    templates: yield* parseCollection("templates", templateSchema),
    measurementSets: yield* parseCollection("measurementSets", measurementSetSchema),
    orders: yield* parseCollection("orders", orderSchema),
    payments: yield* parseCollection("payments", paymentSchema),
  }
}

function raiseCounterToHighestOrderNumber(document: ShopDocument): ShopDocument {
  let { orderCounter } = document
  for (const order of document.orders) orderCounter = Math.max(orderCounter, order.number)
  return { ...document, orderCounter }
}

function* parseFile(kind: DocumentFileKind, text: string): ParseSteps<ParseResult> {
  try {
    const envelope = parseEnvelope(kind, text)
    const document = raiseCounterToHighestOrderNumber(yield* parseRecords(envelope))
    if (!satisfiesInvariants(document)) return { ok: false, defect: { cause: "broken_invariant" } }
    return { ok: true, document }
  } catch (error) {
    if (error instanceof FileDefectError) return { ok: false, defect: error.defect }
    throw error
  }
}

/** Returns the document in `text`, with an inactive entitlement, or null if any part is invalid. */
export function parseBackup(text: string): ShopDocument | null {
  const steps = parseFile("backup", text)
  let step = steps.next()
  while (!step.done) step = steps.next()
  return step.value.ok ? step.value.document : null
}

/** Parses as `parseBackup` does, and lets the app render after each call of `onProgress`. */
export async function parseFileWithProgress(
  kind: DocumentFileKind,
  text: string,
  onProgress: (fraction: number) => void,
): Promise<ParseResult> {
  const steps = parseFile(kind, text)
  let step = steps.next()
  while (!step.done) {
    onProgress(step.value)
    await waitForMilliseconds(0)
    step = steps.next()
  }
  return step.value
}
