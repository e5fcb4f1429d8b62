export const customers = {
  add: "Add customer",
  searchPlaceholder: "Name or phone",
  total_one: "{{count}} customer",
  total_other: "{{count}} customers",
  balanceOwed: "Balance owed",
  nothingOwed: "Nothing owed",
  sendReminder: "Send reminder",
  orderHistory: "Orders",
  orderBalance: "{{balance}} due",
  noOrders: "No orders yet. Their first one will be listed here.",
  empty: {
    title: "No customers yet",
    message: "Keep each customer’s phone, measurements and orders together.",
  },
  noResults: {
    title: "No matching customers",
    message: "No name or phone matches “{{query}}”.",
    action: "Show all customers",
  },
  noSelection: {
    title: "Choose a customer",
    message: "Their measurements, orders and balance open here.",
  },
  missing: {
    title: "Customer not found",
    message: "This customer has been deleted.",
  },
  delete: {
    action: "Delete customer",
    title: "Delete {{name}}?",
    message: "Their phone number and notes will be deleted. This cannot be undone.",
    messageWithSets_one: "Their measurement set will be deleted too. This cannot be undone.",
    messageWithSets_other:
      "Their {{count}} measurement sets will be deleted too. This cannot be undone.",
    done: "Customer deleted",
  },
  deleteBlocked: {
    title: "This customer cannot be deleted",
    message_one: "{{name}} has {{count}} order: {{orderNumbers}}. Delete it first.",
    message_other: "{{name}} has {{count}} orders: {{orderNumbers}}. Delete them first.",
    moreOrders: "and {{orderCount}} more",
  },
}
