export const payments = {
  add: "Add payment",
  edit: "Edit payment",
  balance: "Balance {{amount}}",
  balanceBefore: "Balance without this payment: {{amount}}",
  amount: "Amount",
  fullBalance: "Full balance",
  method: {
    cash: "Cash",
    bank: "Bank transfer",
    card: "Card",
    other: "Other",
  },
  date: "Payment date",
  note: "Note (optional)",
  save: "Save payment",
  saved: "Payment saved",
  refusal: {
    exceeds_balance: "Amount exceeds balance",
    future_date: "Choose today or an earlier date",
    not_found: "This order was deleted",
  },
  delete: {
    action: "Delete payment",
    title: "Delete this payment?",
    message: "{{amount}} will be added back to the balance.",
    done: "Payment deleted",
  },
}
