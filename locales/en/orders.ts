export const orders = {
  newOrder: "New order",
  searchPlaceholder: "Name, phone or order number",
  status: {
    pending: "Pending",
    in_progress: "In Progress",
    completed: "Completed",
    overdue: "Overdue",
  },
  all: "All",
  dueFilter: {
    today: "Due today",
    week: "This week",
    overdue: "Overdue",
    to_collect: "To collect",
  },
  sort: {
    due_date: "Due date",
    newest: "Newest",
  },
  sortedBy: "Sorted by: {{sort}}",
  balance: "balance",
  paid: "Paid",
  dueToday: "Due today",
  dueOn: "Due {{date}}",
  daysLate_one: "{{count}} day late",
  daysLate_other: "{{count}} days late",
  collected: "Collected",
  setStatus: {
    in_progress: "Start",
    completed: "Complete",
  },
  statusChanged: "{{orderNumber}} is now {{status}}",
  empty: {
    title: "No orders yet",
    message: "Add your first order to see what is due and who still owes you.",
    action: "Create order",
  },
  noResults: {
    title: "No matching orders",
    message: "Nothing matches {{criteria}}.",
    action: "Show all orders",
  },
  noSelection: {
    title: "Choose an order",
    message: "Its items, payments and measurements open here.",
  },
}
