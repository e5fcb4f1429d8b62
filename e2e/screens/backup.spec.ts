import { createBackupText, pickBackupFile, seedRecoveryFiles } from "../backup-steps"
import { defineScreenshot } from "../define-screenshot"
import { DEMO, FRESH_INSTALL } from "../scenarios"

const UNREADABLE = { scenario: "unreadable" }

async function pickFileInSettings(app, text = createBackupText(app)) {
  await app.openTab("Settings")
  await pickBackupFile(app, text)
}

async function openSnapshots({ t, openTab, pressButton }) {
  await openTab("Settings")
  await pressButton(t("backup.snapshots.title"))
}

async function openSeededSnapshots(app) {
  await seedRecoveryFiles(app)
  await openSnapshots(app)
}

defineScreenshot("backup-reminder.main", { scenario: "backup-due" })

defineScreenshot("backup-export.confirmation", DEMO, async ({ page, t, openTab, pressButton }) => {
  await openTab("Settings")
  await pressButton(t("backup.exportBackup"))
  await page.getByText(t("backup.export.title")).waitFor()
})

defineScreenshot("backup-import.main", DEMO, async (app) => {
  await pickFileInSettings(app)
  await app.page.getByText(app.t("backup.replace.importTitle")).waitFor()
})

defineScreenshot("backup-import.first-launch", FRESH_INSTALL, async (app) => {
  await pickBackupFile(app, createBackupText(app))
  await app.page.getByText(app.t("backup.replace.importTitle")).waitFor()
})

defineScreenshot("backup-import.progress", DEMO, async (app) => {
  // A read that never settles keeps the dialog open.
  await app.page.evaluate(() => {
    File.prototype.text = () => new Promise(() => {})
  })
  await pickFileInSettings(app)
})

defineScreenshot("backup-import.not-recognized", DEMO, (app) => pickFileInSettings(app, "{}"))

defineScreenshot("backup-restored.main", DEMO, async (app) => {
  await pickFileInSettings(app)
  await app.pressButton(app.t("backup.replace.confirmReplace"))
  await app.page.getByText(app.t("backup.review.title")).waitFor()
})

defineScreenshot("snapshots.main", DEMO, openSeededSnapshots)

defineScreenshot("snapshots.empty", DEMO, openSnapshots)

defineScreenshot("snapshots.file-error", DEMO, async (app) => {
  await app.page.addInitScript(() => {
    caches.open = () => Promise.reject(new Error("Injected file error"))
  })
  await app.page.reload()
  await openSnapshots(app)
})

defineScreenshot("snapshots.restore", DEMO, async (app) => {
  await openSeededSnapshots(app)
  await app.pressButton(/7:15/)
})

defineScreenshot("snapshots.menu", DEMO, async (app) => {
  await openSeededSnapshots(app)
  await app.pressButton(/12:30/)
})

defineScreenshot("snapshots.delete", DEMO, async (app) => {
  await openSeededSnapshots(app)
  await app.pressButton(/12:30/)
  await app.pressButton(app.t("backup.snapshots.delete"))
})

defineScreenshot("snapshot-offer.main", FRESH_INSTALL, seedRecoveryFiles)

defineScreenshot("recovery.main", UNREADABLE, seedRecoveryFiles)

defineScreenshot("recovery.no-snapshots", UNREADABLE)

defineScreenshot("recovery.new-shop", UNREADABLE, ({ t, pressButton }) =>
  pressButton(t("backup.recovery.startNewShop")),
)
