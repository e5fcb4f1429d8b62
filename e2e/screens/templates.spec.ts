import { defineScreenshot } from "../define-screenshot"
import { DEMO } from "../scenarios"

async function openTemplates({ t, openTab, pressButton }) {
  await openTab("Settings")
  await pressButton(t("settings.templates"))
}

async function openKurtaMenu({ pressButton }) {
  await pressButton(/Actions for Kurta|مزید: .کرتہ/)
}

async function chooseKurtaAction(app, labelKey) {
  await openTemplates(app)
  await openKurtaMenu(app)
  await app.pressButton(app.t(labelKey))
}

defineScreenshot("templates.main", DEMO, openTemplates)

defineScreenshot("templates.locked", { scenario: "free" }, async (app) => {
  await openTemplates(app)
  await openKurtaMenu(app)
})

defineScreenshot("templates.reset", DEMO, (app) => chooseKurtaAction(app, "templates.reset.action"))

defineScreenshot("templates.delete", DEMO, async (app) => {
  await chooseKurtaAction(app, "templates.duplicate")
  await app.pressButton(app.t("templates.editor.save"))
  await openKurtaMenu(app)
  await app.pressButton(app.t("templates.delete.action"))
})

defineScreenshot("template-editor.main", DEMO, (app) => chooseKurtaAction(app, "templates.edit"))

defineScreenshot("template-editor.reorder", DEMO, async (app) => {
  await chooseKurtaAction(app, "templates.edit")
  await app.pressButton(app.t("templates.editor.reorder"))
})

defineScreenshot("template-editor.invalid", DEMO, async (app) => {
  await openTemplates(app)
  await app.pressButton(app.t("templates.newTemplate"))
  await app.pressButton(app.t("templates.editor.save"))
})
