export const settings = {
  shopGroup: "Shop",
  businessProfile: "Business profile",
  templates: "Measurement templates",
  language: "Language",
  printingGroup: "Printing",
  printer: "Printer",
  noPrinter: "Not set up",
  receiptLayout: "Receipt layout",
  appGroup: "App",
  about: "About",
}
