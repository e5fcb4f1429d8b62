import { createDemoShop } from "../dev/demo-shop"
import { serializeBackup } from "../lib/backup/backup-file"
import { createStorageDumpFileName } from "../lib/backup/recovery-file-names"
import { writeSnapshot } from "../services/storage/recovery-storage"

const SNAPSHOTS = [
  { orderCount: 175, createdAt: new Date("2027-01-09T10:05:00+05:00"), isRetained: false },
  { orderCount: 172, createdAt: new Date("2027-01-08T20:40:00+05:00"), isRetained: false },
  { orderCount: 168, createdAt: new Date("2027-01-07T19:15:00+05:00"), isRetained: false },
  { orderCount: 96, createdAt: new Date("2026-11-21T12:30:00+05:00"), isRetained: true },
]

export function createBackupText({ language, orderCount = 140 }) {
  const now = new Date("2026-12-20T18:00:00+05:00")
  return serializeBackup(createDemoShop({ orderCount, now, language }), now)
}

/** Presses Import backup and picks a file that holds `text`. */
export async function pickBackupFile({ page, t, pressButton }, text) {
  const fileChooser = page.waitForEvent("filechooser")
  await pressButton(t("backup.importBackup"))
  const file = {
    name: "DOC-WA0001",
    mimeType: "application/octet-stream",
    buffer: Buffer.from(text),
  }
  await (await fileChooser).setFiles(file)
}

/** Writes snapshots and a storage dump to the preview's recovery directory, then reloads. */
export async function seedRecoveryFiles({ page, language }) {
  const writeFile = (fileName, text) =>
    page.evaluate(
      async ([url, body]) => (await caches.open("recovery")).put(url, new Response(body)),
      [`/${fileName}`, text],
    )

  for (const { orderCount, ...options } of SNAPSHOTS) {
    const document = createDemoShop({ orderCount, now: options.createdAt, language })
    await writeSnapshot({ writeFile }, document, options)
  }
  await writeFile(createStorageDumpFileName(new Date("2026-11-21T12:45:00+05:00")), "{}")
  await page.reload()
  await page.getByRole("button").first().waitFor()
}
