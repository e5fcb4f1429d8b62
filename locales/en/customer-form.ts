export const customerForm = {
  newTitle: "New customer",
  editTitle: "Edit customer",
  name: "Name",
  phone: "Phone number",
  notes: "Notes (optional)",
  duplicatePhone: "Also the number of {{names}}. You can still save it.",
  save: "Save customer",
  saved: "Customer saved",
}
