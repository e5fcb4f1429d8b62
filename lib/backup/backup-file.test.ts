import fc from "fast-check"
import { documentArbitrary } from "@/test/document-arbitrary"
import { buildActiveEntitlement, buildDocument, NOW } from "@/test/factories"
import { createBackupFileName, serializeBackup } from "./backup-file"
import { mergeBackup } from "./merge-device-state"
import { parseBackup } from "./parse-backup"

it("names a backup after the local date", () => {
  expect(createBackupFileName(new Date("2027-01-09T20:00:00Z"))).toBe(
    "bakhiya-backup-2027-01-10.json",
  )
})

it.each([
  ["entitlement", buildActiveEntitlement()],
  ["printer", { deviceId: "printer-1", name: "MTP-II", paperWidthMm: 58 }],
  ["onboardingStep", "shop"],
])("omits %s from a backup", (field, value) => {
  const text = serializeBackup(buildDocument({ [field]: value }), NOW)

  expect(JSON.parse(text)).not.toHaveProperty(field)
})

it("restores any document from its backup", () => {
  fc.assert(
    fc.property(documentArbitrary, (document) => {
      const backup = parseBackup(serializeBackup(document, NOW))

      expect(mergeBackup(buildDocument(), backup)).toEqual({
        ...document,
        lastExportedAt: "2027-01-09T06:00:00.000Z",
      })
    }),
    { seed: 11, numRuns: 200 },
  )
})
