// Steps over the `demo` scenario that several specs share.

/** Opens order #0161: overdue, partly paid and with measurements. */
export async function openFeaturedOrder({ openTab, pressButton }) {
  await openTab("Orders")
  await pressButton(/#0161.*·/)
}

/** Opens the order editor with the most recent customer chosen. */
export async function startOrderForRecentCustomer({ page, t, pressButton }) {
  await pressButton(t("orders.newOrder"))
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /03\d\d/ })
    .first()
    .click()
}
