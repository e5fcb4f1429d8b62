import { buildDocument, buildOrder, buildOrders } from "@/test/factories"
import { createFakeServices, createLoadedShopStore, readStoredDocument } from "@/test/fake-services"
import { createShopStore } from "./shop-store"

const document = buildDocument({ orders: buildOrders(2) })

it("saves a change without being asked", async () => {
  const { services, shopStore } = await createLoadedShopStore({ document })

  shopStore.getState().deleteOrder("order-1")
  await jest.runAllTimersAsync()

  expect((await readStoredDocument(services.storage)).orders).toHaveLength(1)
})

it("commits a burst of changes once", async () => {
  const { services, shopStore } = await createLoadedShopStore({ document })
  const setItem = jest.spyOn(services.storage, "setItem")

  shopStore.getState().deleteOrder("order-1")
  shopStore.getState().deleteOrder("order-2")
  await jest.runAllTimersAsync()

  expect(setItem).toHaveBeenCalledTimes(1)
})

it("does not reuse the number of a deleted order after a restart", async () => {
  const { services, shopStore } = await createLoadedShopStore({ document })
  shopStore.getState().deleteOrder("order-2")
  await jest.runAllTimersAsync()

  const restartedStore = createShopStore(services)
  await restartedStore.getState().loadDocument()
  const result = restartedStore.getState().insertOrder(buildOrder({ id: "new-order" }))

  expect(result.document.orders.map((order) => order.number)).toEqual([1, 3])
})

describe("after a failed save", () => {
  async function failSave() {
    const { services, shopStore } = await createLoadedShopStore({ document })
    services.storage.maxWriteCount = 0
    shopStore.getState().deleteOrder("order-1")
    await jest.runAllTimersAsync()
    services.storage.maxWriteCount = Infinity
    return { storage: services.storage, shopStore }
  }

  it("keeps the change in memory", async () => {
    const { shopStore } = await failSave()

    expect(shopStore.getState()).toMatchObject({
      hasSaveFailed: true,
      document: { orders: [{ number: 2 }] },
    })
  })

  it("stores the change with the next one", async () => {
    const { storage, shopStore } = await failSave()

    shopStore.getState().setLanguage("ur")
    await jest.runAllTimersAsync()

    expect((await readStoredDocument(storage)).orders).toHaveLength(1)
  })
})

describe("after a failed read", () => {
  async function failRead() {
    const services = await createFakeServices({ document })
    const shopStore = createShopStore(services)
    services.storage.shouldFailReads = true
    await shopStore.getState().loadDocument()
    services.storage.shouldFailReads = false
    return { storage: services.storage, shopStore }
  }

  it("starts from empty defaults", async () => {
    const { shopStore } = await failRead()

    expect(shopStore.getState()).toMatchObject({ loadStatus: "failed", document: { orders: [] } })
  })

  it("does not overwrite the stored document", async () => {
    const { storage, shopStore } = await failRead()

    shopStore.getState().setLanguage("ur")
    await shopStore.getState().flushDocument()

    expect(await readStoredDocument(storage)).toEqual(document)
  })

  it("loads the document on another attempt", async () => {
    const { shopStore } = await failRead()

    await shopStore.getState().loadDocument()

    expect(shopStore.getState()).toMatchObject({ loadStatus: "ready", document })
  })
})

it("keeps the current document when a replacement cannot be saved", async () => {
  const { services, shopStore } = await createLoadedShopStore({ document })
  services.storage.maxWriteCount = 0

  await shopStore.getState().replaceDocument(() => buildDocument())

  expect(shopStore.getState().document).toEqual(document)
})
