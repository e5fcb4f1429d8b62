import path from "node:path"
import { defineScreenshot } from "../define-screenshot"
import { DEMO } from "../scenarios"

const LOGO_PATH = path.join(__dirname, "../../assets/splash-icon.png")

/** Returns a step that opens Settings and presses the rows labelled by `translationKeys`. */
function createSettingsStep(...translationKeys) {
  return async ({ t, openTab, pressButton }) => {
    await openTab("Settings")
    for (const key of translationKeys) await pressButton(t(key))
  }
}

const openSettings = createSettingsStep()
const openLanguageSheet = createSettingsStep("settings.language")
const openProfile = createSettingsStep("settings.businessProfile")
const openLicenses = createSettingsStep("settings.about", "settings.licenses")

async function saveNextOrderNumber(app, text) {
  await openProfile(app)
  await app.enterText(app.t("settings.profile.nextOrderNumber"), text)
  await app.pressButton(app.t("settings.profile.save"))
}

defineScreenshot("settings.main", { scenario: "free" }, openSettings)
defineScreenshot("settings.extreme", { scenario: "extreme" }, openSettings)
defineScreenshot("settings.language", DEMO, openLanguageSheet)

defineScreenshot("settings.restart-prompt", DEMO, async (app) => {
  await openLanguageSheet(app)
  await app.page.getByRole("radio", { checked: false }).click()
  await app.page.getByRole("alertdialog").waitFor()
})

defineScreenshot("business-profile.main", DEMO, openProfile)
defineScreenshot("business-profile.extreme", { scenario: "extreme" }, openProfile)
defineScreenshot("business-profile.invalid", DEMO, async (app) => {
  await saveNextOrderNumber(app, "12")
  await app.page.getByRole("alert").scrollIntoViewIfNeeded()
})

defineScreenshot("business-profile.confirm-number", DEMO, (app) =>
  saveNextOrderNumber(app, "#15,422"),
)

defineScreenshot("business-profile.logo-picked", DEMO, async (app) => {
  await openProfile(app)
  const fileChooser = app.page.waitForEvent("filechooser")
  await app.pressButton(new RegExp(`${app.t("profile.addLogo")}|${app.t("profile.replaceLogo")}`))
  await (await fileChooser).setFiles(LOGO_PATH)
})

defineScreenshot("about.main", DEMO, createSettingsStep("settings.about"))
defineScreenshot("licenses.main", DEMO, openLicenses)

defineScreenshot("licenses.expanded", DEMO, async (app) => {
  await openLicenses(app)
  await app.pressButton("SIL Open Font License")
})
