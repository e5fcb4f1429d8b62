import {
  buildCustomer,
  buildDocument,
  buildMeasurementSet,
  buildMutationContext,
  buildOrders,
} from "@/test/factories"
import { deleteCustomer, saveCustomer } from "./customer-mutations"

describe("saveCustomer", () => {
  const document = buildDocument({ customers: [buildCustomer()] })

  it("adds a customer whose phone is already on file", () => {
    const input = { id: "customer-2", name: "Sara", phone: "03001234567" }

    const { customers } = saveCustomer(document, input, buildMutationContext()).document

    expect(customers.map((customer) => customer.name)).toEqual(["Ali Raza", "Sara"])
  })

  it("keeps the creation time of an edited customer", () => {
    const input = { id: "customer-1", name: "Ali Khan", phone: "03001234567" }

    expect(saveCustomer(document, input, buildMutationContext()).document.customers).toEqual([
      { ...input, createdAt: "2027-01-02T06:00:00.000Z", updatedAt: "2027-01-09T06:00:00.000Z" },
    ])
  })
})

describe("deleteCustomer", () => {
  it("deletes the customer with their measurement sets only", () => {
    const document = buildDocument({
      customers: [buildCustomer(), buildCustomer({ id: "sara" })],
      measurementSets: [
        buildMeasurementSet(),
        buildMeasurementSet({ id: "set-2", customerId: "sara" }),
      ],
    })

    expect(deleteCustomer(document, "customer-1").document).toMatchObject({
      customers: [{ id: "sara" }],
      measurementSets: [{ id: "set-2" }],
    })
  })

  it("refuses a customer who has orders", () => {
    expect(deleteCustomer(buildDocument({ orders: buildOrders(2) }), "customer-1").refusal).toEqual(
      {
        reason: "has_orders",
      },
    )
  })
})
