export const contact = {
  call: "Call {{name}}",
  message: "Message {{name}}",
  whatsApp: "WhatsApp",
  sms: "SMS",
  editHint: "You can edit it before you send it.",
  noApp: "No app on this device can open that",
  greeting: {
    label: "Greeting",
    text: "Assalam o Alaikum {{name}},",
  },
  booked: {
    label: "Order booked",
    text: "your order {{orderNumber}} is booked for {{date}}. Balance: {{balance}}.",
  },
  ready: {
    label: "Order ready",
    text: "your order {{orderNumber}} is ready to collect. Balance: {{balance}}.",
  },
  reminder: {
    label: "Balance reminder",
    text_one:
      "{{balance}} is still due on order {{orderNumbers}}. Please pay when convenient. Thank you.",
    text_other:
      "{{balance}} is still due on orders {{orderNumbers}}. Please pay when convenient. Thank you.",
  },
}
