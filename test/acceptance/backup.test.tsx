import { screen } from "@testing-library/react-native"
import { pickBackupFile, pressAndFinishTask } from "../backup-steps"
import { buildDocument, buildMeasurementSet, buildOrder, buildPayment } from "../factories"
import { LOGO_URI } from "../images.fake"
import { advanceTime, openTab, pressButton, renderApp } from "../render-app"

const builtInTemplates = buildDocument().templates
const shop = buildDocument({
  profile: { logoUri: LOGO_URI },
  templates: [
    ...builtInTemplates,
    { ...builtInTemplates[0], id: "template-1", name: "Abaya", builtIn: false },
  ],
  measurementSets: [buildMeasurementSet()],
  orders: [buildOrder({ measurementSnapshot: buildMeasurementSet() }), buildOrder({ number: 2 })],
  payments: [buildPayment()],
})
const { entitlement, ...records } = shop

describe("acceptance check 11", () => {
  let reinstalledApp

  beforeEach(async () => {
    const { services } = await renderApp({ document: shop })
    await openTab("Settings")
    await pressAndFinishTask(/Export backup/)
    const [, backupText] = services.files.shareJson.mock.lastCall
    screen.unmount()

    reinstalledApp = await renderApp()
    await pickBackupFile(reinstalledApp.services, backupText)
    await pressAndFinishTask("Import")
    await pressButton("Keep this number")
  })

  it("stores the customers, orders, payments, logo, templates and measurements", async () => {
    expect(await reinstalledApp.readDocument()).toMatchObject(records)
  })

  it("opens the Dashboard of the restored shop", () => {
    expect(screen.getByRole("button", { name: "2 Pending" })).toBeOnTheScreen()
    expect(screen.getByText("Rs 2,500")).toBeOnTheScreen()
  })
})

describe("a deleted database", () => {
  it("is restored from the automatic snapshot in one tap", async () => {
    const { services, restartApp, readDocument } = await renderApp({ document: shop })
    services.system.emitBackground()
    await advanceTime()
    services.storage.values.clear()
    await restartApp()

    await pressAndFinishTask("Restore my shop")

    expect(await readDocument()).toMatchObject(records)
  })
})
