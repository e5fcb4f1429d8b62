import { toCalendarDate } from "../dates"
import { formatMeasurementValue } from "../measurements/format-measurement"
import { calculateBalance, calculateLineTotal, calculateTotal, formatAmount } from "../money"
import { PAPER_SIZES } from "./paper"
import { simplifyTypography } from "./printable-text"
import type { OrderContent, ReceiptSettings } from "./receipt-content"
import { getLineLength, type ReceiptRow } from "./row-layout"

// Each function returns the rows of one section, or none if the section is hidden or empty.

const PRICE_INDENT_COLUMNS = 2
// "Urdu is printing correctly". It is on the test page in either language.
const URDU_TEST_TEXT = "اردو ٹھیک چھپ رہی ہے"

/** Returns a row per line of `text`, with at most one blank row between paragraphs. */
function createParagraphRows(text: string | undefined, { isCentered = false } = {}): ReceiptRow[] {
  if (!text) return []
  const lines = text.replace(/\n\s*\n/g, "\n\n").split("\n")
  return lines.map((line) => ({ text: line, isCentered }))
}

export function createShopRows(settings: ReceiptSettings): ReceiptRow[] {
  const { profile, layout, paperWidthMm, formatters } = settings
  const largeLineLength = getLineLength("large", PAPER_SIZES[paperWidthMm].columnCount)
  const emphasis = profile.shopName.length <= largeLineLength ? "large" : "bold"

  const rows: ReceiptRow[] = [{ text: profile.shopName, emphasis, isCentered: true }]
  if (layout.showAddress) rows.push(...createParagraphRows(profile.address, { isCentered: true }))
  if (layout.showPhone && profile.phone) {
    rows.push({ text: formatters.formatPhone(profile.phone), isCentered: true })
  }
  return rows
}

export function createOrderRows(
  { kind, order, customer }: OrderContent,
  { t, formatters }: ReceiptSettings,
): ReceiptRow[] {
  const { formatDisplayDate, formatOrderNumber, formatPhone } = formatters
  const orderNumber = formatOrderNumber(order.number)
  const dueText = t("receipt.paper.due", { date: formatDisplayDate(order.dueDate, "full") })
  const orderDate = formatDisplayDate(toCalendarDate(order.createdAt), "full")
  const customerRow = { text: customer.name, value: formatPhone(customer.phone) }

  if (kind === "slip") {
    return [
      { text: orderNumber, emphasis: "large", isCentered: true },
      { text: dueText, emphasis: "large", isCentered: true },
      customerRow,
    ]
  }
  return [
    { text: t("receipt.paper.order", { orderNumber }), value: dueText, emphasis: "bold" },
    customerRow,
    { text: t("receipt.paper.orderDate"), value: orderDate },
  ]
}

export function createItemRows(
  { kind, order }: OrderContent,
  { layout, formatters }: ReceiptSettings,
): ReceiptRow[] {
  if (!layout.showItems) return []
  return order.items.flatMap((item): ReceiptRow[] => {
    const garment = formatters.translateTerm(item.garment)
    if (kind === "slip") return [{ text: garment, value: `x ${item.quantity}` }]
    return [
      { text: garment },
      {
        text: `${item.quantity} x ${formatAmount(item.unitPrice)}`,
        value: formatAmount(calculateLineTotal(item)),
        indentColumns: PRICE_INDENT_COLUMNS,
      },
    ]
  })
}

/** With payments hidden, a receipt keeps its total and balance, and a slip shows no money. */
export function createBillRows(
  { kind, order, payments }: OrderContent,
  { layout, t, formatters }: ReceiptSettings,
): ReceiptRow[] {
  if (kind === "slip" && !layout.showPayments) return []
  const { formatDisplayDate, formatMoney } = formatters
  const balance = calculateBalance(order, payments)
  const paymentRows = payments.map(({ method, paidAt, amount }) => ({
    text: t(`payments.method.${method}`) + t("common.listSeparator") + formatDisplayDate(paidAt),
    value: `-${formatAmount(amount)}`,
  }))

  return [
    { text: t("receipt.paper.total"), value: formatMoney(calculateTotal(order.items)) },
    ...(layout.showPayments ? paymentRows : []),
    {
      text: t("receipt.paper.balance"),
      value: balance > 0 ? formatMoney(balance) : t("receipt.paper.paid"),
      emphasis: "bold",
    },
  ]
}

export function createMeasurementRows(
  { order }: OrderContent,
  { layout, t, formatters }: ReceiptSettings,
): ReceiptRow[] {
  if (!layout.showMeasurementsOnSlip || !order.measurementSnapshot) return []
  const { templateName, values, notes } = order.measurementSnapshot
  const valueRows = values.map(({ label, value, unit }) => ({
    text: formatters.translateTerm(label),
    value: t(`receipt.paper.measurement.${unit}`, {
      value: simplifyTypography(formatMeasurementValue(value, unit)),
    }),
  }))

  return [
    {
      text: t("receipt.paper.measurements"),
      value: formatters.translateTerm(templateName),
      emphasis: "bold",
    },
    ...valueRows,
    ...createParagraphRows(notes),
  ]
}

export function createNoteRows({ order }: OrderContent, { t }: ReceiptSettings): ReceiptRow[] {
  if (!order.notes) return []
  return [{ text: t("common.notes"), emphasis: "bold" }, ...createParagraphRows(order.notes)]
}

export function createFooterRows({ layout }: ReceiptSettings): ReceiptRow[] {
  if (layout.footer === "") return []
  return [{ text: "" }, ...createParagraphRows(layout.footer, { isCentered: true })]
}

export function createTestRows({ paperWidthMm, t }: ReceiptSettings): ReceiptRow[] {
  return [
    {
      text: t("receipt.paper.testPage"),
      value: t("receipt.paperWidth", { width: paperWidthMm }),
      emphasis: "bold",
    },
    { text: "".padEnd(PAPER_SIZES[paperWidthMm].columnCount, "1234567890") },
    { text: t("receipt.paper.rulerHint") },
    { text: URDU_TEST_TEXT, emphasis: "bold", isCentered: true },
  ]
}
