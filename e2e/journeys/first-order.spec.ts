import { expect } from "@playwright/test"
import { test } from "../fixtures"

test("a new shop books, completes and is paid for an order that survives a reload", async ({
  app,
  page,
}) => {
  const { openApp, openTab, pressButton, enterText } = app

  await openApp({ scenario: "empty-storage" })
  await pressButton("Continue")
  await enterText("Shop name", "Noor Tailors")
  await pressButton("Open my order book")

  await pressButton("New order")
  await enterText("Name", "Ali Raza")
  await enterText("Phone number", "0300-1234567")
  await pressButton("Save customer")
  await pressButton("Add Shalwar kameez")
  await enterText("Shalwar kameez unit price", "1,500")
  await pressButton("One more Shalwar kameez")
  await enterText("Advance", "1000")
  await pressButton("Save order")
  await expect(page.getByLabel("Balance: Rs 2,000")).toBeVisible()

  await pressButton("Mark In Progress")
  await app.pressByRole("radio", "Completed")
  await pressButton("Add payment")
  await pressButton("Full balance")
  await pressButton("Save payment")
  await expect(page.getByLabel("Balance: Paid")).toBeVisible()

  await page.reload()
  await openTab("Orders")
  await expect(page.getByRole("button", { name: /Ali Raza Paid #0001 .* Completed/ })).toBeVisible()
})
