import { addCalendarDays, toLocalDate, WEEK_LENGTH, type CalendarDate } from "../dates"
import type { OrderContent, ReceiptKind } from "./receipt-content"

type SampleOptions = { kind: ReceiptKind; customerName: string; today: CalendarDate }

/** Returns an order for the layout preview. Unlike a stored one, it has content for every toggle. */
export function createSampleContent({ kind, customerName, today }: SampleOptions): OrderContent {
  const id = "sample"
  const createdAt = toLocalDate(today).toISOString()
  return {
    kind,
    customer: { name: customerName, phone: "03001234567" },
    payments: [{ id, orderId: id, amount: 1000, method: "cash", paidAt: today }],
    order: {
      id,
      number: 1,
      customerId: id,
      items: [{ id, garment: "Shalwar kameez", quantity: 2, unitPrice: 1500 }],
      dueDate: addCalendarDays(today, WEEK_LENGTH),
      status: "pending",
      measurementSnapshot: {
        id,
        customerId: id,
        templateId: id,
        templateName: "Shalwar kameez",
        values: [
          { fieldId: "length", label: "Kameez length", unit: "in", value: 40.5 },
          { fieldId: "shoulder", label: "Shoulder", unit: "in", value: 18 },
        ],
        takenAt: createdAt,
      },
      createdAt,
      updatedAt: createdAt,
    },
  }
}
