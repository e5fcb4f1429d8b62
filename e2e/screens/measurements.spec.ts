import { addCustomer, openFeaturedCustomer } from "../customer-steps"
import { defineScreenshot } from "../define-screenshot"
import { openFeaturedOrder, startOrderForRecentCustomer } from "../demo-steps"
import { DEMO } from "../scenarios"

async function startMeasuring(app) {
  await openFeaturedCustomer(app)
  await app.pressButton(app.t("measurements.takeNew"))
}

/** Fills the first three fields with the keypad and the toolbar alone. */
async function enterMeasurements(app) {
  const { page, t, pressButton } = app
  await startMeasuring(app)
  const typeDigits = (digits) => page.locator("input[value='']:focus").pressSequentially(digits)
  await typeDigits("40")
  await pressButton("½")
  await pressButton(t("measurements.form.next"))
  await typeDigits("18")
  await pressButton(t("measurements.form.next"))
  await typeDigits("24")
  await pressButton("¼")
}

async function startCorrection(app) {
  await openFeaturedCustomer(app)
  await app.pressButton(new RegExp(`^${app.t("measurements.edit")}.*·`))
}

defineScreenshot("measurement-form.main", DEMO, enterMeasurements)

defineScreenshot("measurement-form.extreme", { scenario: "extreme" }, async (app) => {
  await startMeasuring(app)
  await app.enterText(/Kameez length|قمیض لمبائی/, "199⅞")
})

defineScreenshot("measurement-form.styles", DEMO, async (app) => {
  await startMeasuring(app)
  await app.pressButton(app.t("measurements.form.usePrevious"))
  await app.pressByRole("checkbox", /Round cuff|گول کف/)
  await app.pressByRole("textbox", app.t("common.notes"))
})

defineScreenshot("measurement-form.invalid", DEMO, async (app) => {
  await startMeasuring(app)
  await app.enterText(/Shoulder|تیرا/, "201")
  await app.pressButton(app.t("common.save"))
})

defineScreenshot("measurement-form.invalid-draft", DEMO, async (app) => {
  await startMeasuring(app)
  await app.enterText(/Chest|چھاتی/, "151/2")
  await app.pressByRole("radio", /Waistcoat|واسکٹ/)
  await app.pressButton(app.t("common.save"))
})

defineScreenshot("measurement-form.multiple-drafts", DEMO, async (app) => {
  await enterMeasurements(app)
  await app.pressByRole("radio", /Kurta|کرتہ/)
  await app.enterText(/Shoulder|تیرا/, "18")
  await app.pressButton(app.t("common.save"))
})

defineScreenshot("measurement-form.correction", DEMO, startCorrection)

defineScreenshot("measurement-form.delete", DEMO, async (app) => {
  await startCorrection(app)
  await app.pressButton(app.t("measurements.delete.action"))
})

defineScreenshot("measurement-picker.main", DEMO, async (app) => {
  await startOrderForRecentCustomer(app)
  await app.pressButton(app.t("measurements.attachment.change"))
})

defineScreenshot("measurement-attachment.none", { scenario: "new-shop" }, async (app) => {
  await addCustomer(app)
  await app.pressButton(app.t("orders.newOrder"))
})

defineScreenshot("measurement-snapshot.main", DEMO, async (app) => {
  await openFeaturedOrder(app)
  await app.page.getByRole("group", { name: /Rise|آسن/ }).scrollIntoViewIfNeeded()
})
