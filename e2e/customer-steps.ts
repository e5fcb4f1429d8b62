/** Opens the first customer of the sample shop, who has notes, measurements and a balance. */
export async function openFeaturedCustomer({ t, openTab, enterText, pressButton }) {
  await openTab("Customers")
  await enterText(t("customers.searchPlaceholder"), "0300")
  await pressButton(/0300 1234567/)
}

/** Adds a customer, whose detail then opens. */
export async function addCustomer({ t, language, openTab, enterText, pressButton }) {
  await openTab("Customers")
  await pressButton(t("customers.add"))
  await enterText(t("customerForm.name"), language === "ur" ? "زبیر خان" : "Zubair Khan")
  await enterText(t("customerForm.phone"), "0321 7654321")
  await pressButton(t("customerForm.save"))
}
