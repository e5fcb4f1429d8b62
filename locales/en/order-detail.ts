export const orderDetail = {
  title: "Order {{orderNumber}}",
  bookedOn: "Booked on {{date}}",
  markAs: {
    in_progress: "Mark In Progress",
    completed: "Mark Completed",
  },
  markCollected: "Mark collected",
  markNotCollected: "Mark not collected",
  collectedOn: "Collected on {{date}}",
  markedCollected: "{{orderNumber}} collected",
  balanceDue: "{{balance}} is still to pay",
  takePayment: "Take payment now",
  collectUnpaid: "Hand over, pay later",
  total: "Total",
  balance: "Balance",
  paidShare: "Share of the total paid",
  repeat: "Repeat order",
  viewReceipt: "View and share receipt",
  delete: {
    action: "Delete order",
    title: "Delete order {{orderNumber}}?",
    message: "The order will be deleted. This cannot be undone.",
    messageWithPayments_one:
      "The order and its {{count}} payment of {{amount}} will be deleted. This cannot be undone.",
    messageWithPayments_other:
      "The order and its {{count}} payments, {{amount}} in all, will be deleted. This cannot be undone.",
    done: "Order deleted",
  },
  missing: {
    title: "This order was deleted",
    message: "It is no longer in your order book.",
  },
}
