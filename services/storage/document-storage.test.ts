import { createDemoShop } from "@/dev/demo-shop"
import { buildDocument, buildOrder, buildOrders, buildPayment, NOW } from "@/test/factories"
import { readStoredDocument } from "@/test/fake-services"
import { createFakeStorage } from "@/test/storage.fake"
import { createDocumentStorage } from "./document-storage"

const oldDocument = buildDocument({ orders: buildOrders(250) })
const newDocument = {
  ...oldDocument,
  profile: { ...oldDocument.profile, shopName: "Renamed" },
  orders: [...oldDocument.orders.slice(1), buildOrder({ number: 251 })],
  payments: [buildPayment({ orderId: "order-251" })],
  orderCounter: 251,
}

async function createStorageWith(document) {
  const storage = createFakeStorage()
  const documentStorage = createDocumentStorage(storage)
  await documentStorage.saveDocument(document)
  return { storage, documentStorage }
}

/** Returns the number of records in the chunks that saving `changes` to `oldDocument` writes. */
async function countRewrittenRecords(changes) {
  const { storage, documentStorage } = await createStorageWith(oldDocument)
  const multiSet = jest.spyOn(storage, "multiSet")
  await documentStorage.saveDocument({ ...oldDocument, ...changes })
  const [entries] = multiSet.mock.lastCall
  return entries
    .map(([, json]) => JSON.parse(json))
    .filter(Array.isArray)
    .flat().length
}

it("loads null from empty storage", async () => {
  expect(await readStoredDocument(createFakeStorage())).toBeNull()
})

it("saves and loads 5,000 orders within Android's value limit", async () => {
  const document = createDemoShop({ orderCount: 5000, now: NOW, language: "ur" })
  const { storage } = await createStorageWith(document)

  expect(await readStoredDocument(storage)).toEqual(document)
})

it("keeps every chunk within 250,000 characters", async () => {
  const { storage } = await createStorageWith(
    buildDocument({ orders: buildOrders(100, { notes: "x".repeat(9000) }) }),
  )

  expect(Math.max(...[...storage.values.values()].map((json) => json.length))).toBeLessThanOrEqual(
    250_000,
  )
})

it.each([
  ["a deletion", { orders: oldDocument.orders.slice(1) }, 99],
  [
    "an edit",
    { orders: oldDocument.orders.with(150, buildOrder({ number: 151, notes: "Edited" })) },
    100,
  ],
  ["an addition", { orders: [...oldDocument.orders, buildOrder({ number: 251 })] }, 51],
  ["a setting", { orderCounter: 300 }, 0],
])("rewrites only the affected chunk for %s", async (_change, changes, expectedRecordCount) => {
  expect(await countRewrittenRecords(changes)).toBe(expectedRecordCount)
})

it("stores reordered records in their new order", async () => {
  const { storage, documentStorage } = await createStorageWith(oldDocument)
  const orders = [...oldDocument.orders].reverse()

  await documentStorage.saveDocument({ ...oldDocument, orders })

  expect((await readStoredDocument(storage)).orders).toEqual(orders)
})

// Saving newDocument makes 10 writes: five blobs, the head key and four removals.
describe.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10])(
  "a save that stops after %d writes",
  (writeCount) => {
    async function interruptSave() {
      const { storage, documentStorage } = await createStorageWith(oldDocument)
      storage.maxWriteCount = storage.writeCount + writeCount
      await Promise.allSettled([documentStorage.saveDocument(newDocument)])
      storage.maxWriteCount = Infinity
      return { storage, documentStorage }
    }

    it("leaves the old document until the head key is written, then the new one", async () => {
      const { storage } = await interruptSave()

      expect(await readStoredDocument(storage)).toEqual(writeCount < 6 ? oldDocument : newDocument)
    })

    it("is completed by a retry", async () => {
      const { storage, documentStorage } = await interruptSave()

      await documentStorage.saveDocument(newDocument)

      expect(await readStoredDocument(storage)).toEqual(newDocument)
    })

    it("leaves no unreferenced key after the next load", async () => {
      const { storage } = await interruptSave()

      await createDocumentStorage(storage).loadDocument()

      expect(storage.values.size).toBe(writeCount < 6 ? 8 : 9)
    })
  },
)

it("keeps a commit that reported an error intact during the next, interrupted save", async () => {
  const { storage, documentStorage } = await createStorageWith(oldDocument)
  jest.spyOn(storage, "setItem").mockImplementationOnce(async (key, value) => {
    storage.values.set(key, value)
    throw new Error("Injected failure after the write")
  })
  await Promise.allSettled([documentStorage.saveDocument(newDocument)])

  storage.maxWriteCount = storage.writeCount + 1
  await Promise.allSettled([
    documentStorage.saveDocument({ ...oldDocument, orders: [buildOrder()] }),
  ])

  expect(await readStoredDocument(storage)).toEqual(newDocument)
})

describe.each([
  ["malformed JSON", "order-250", (json) => json.slice(0, -1)],
  ["an empty chunk", "order-250", () => ""],
  ["a chunk that is not an array", "order-250", () => "{}"],
  ["an unknown version", '"version":1', (json) => json.replace('"version":1', '"version":2')],
])("storage with %s", (_damage, marker, damageJson) => {
  async function createDamagedStorage() {
    const { storage } = await createStorageWith(oldDocument)
    const [key, json] = [...storage.values].find(([, value]) => value.includes(marker))
    storage.values.set(key, damageJson(json))
    storage.writeCount = 0
    return storage
  }

  it("rejects the load", async () => {
    await expect(readStoredDocument(await createDamagedStorage())).rejects.toThrow()
  })

  it("is not written to by the load", async () => {
    const storage = await createDamagedStorage()

    await Promise.allSettled([createDocumentStorage(storage).loadDocument()])

    expect(storage.writeCount).toBe(0)
  })
})
