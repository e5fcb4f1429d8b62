import { readFile } from "node:fs/promises"
import { expect } from "@playwright/test"
import { pickBackupFile } from "../backup-steps"
import { test } from "../fixtures"
import { DEMO } from "../scenarios"

function locateOutstandingCard(page) {
  return page.getByRole("button", { name: /Outstanding/ })
}

test("an exported backup restores the shop on a fresh install", async ({ app, page }) => {
  await app.openApp(DEMO)
  const outstandingText = await locateOutstandingCard(page).textContent()
  await app.openTab("Settings")
  const download = page.waitForEvent("download")
  await app.pressButton("Export backup")
  const backupText = await readFile(await (await download).path(), "utf8")

  await app.openApp({ scenario: "empty-storage" })
  await pickBackupFile(app, backupText)
  await app.pressButton(/^Import$/)
  await expect(page.getByRole("dialog")).toContainText("#0176")
  await app.pressButton("Keep this number")
  await page.reload()

  await expect(locateOutstandingCard(page)).toHaveText(outstandingText)
})

test("a snapshot from the background restores an unreadable shop", async ({ app, page }) => {
  await app.openApp(DEMO)
  const outstandingText = await locateOutstandingCard(page).textContent()
  await app.openTab("Settings")
  await page.evaluate(() => {
    Object.defineProperty(document, "visibilityState", { value: "hidden" })
    document.dispatchEvent(new Event("visibilitychange"))
  })
  await expect(page.getByRole("button", { name: "Snapshots" })).toContainText("1")

  await app.openApp({ scenario: "unreadable" })
  await app.pressButton(/175\sorders/)
  await app.pressButton("Restore")
  await app.pressButton("Keep this number")

  await expect(locateOutstandingCard(page)).toHaveText(outstandingText)
})
