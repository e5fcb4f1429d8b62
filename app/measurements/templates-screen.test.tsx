import { screen } from "@testing-library/react-native"
import { buildActiveEntitlement, buildDocument } from "@/test/factories"
import { buildTemplate } from "@/test/measurement-factories"
import { enterText, openTab, pressButton, pressByRole, renderApp } from "@/test/render-app"

/** Returns a function that reads the stored templates. */
async function openTemplates(overrides) {
  const { readDocument } = await renderApp({
    document: buildDocument({ templates: [buildTemplate()], ...overrides }),
  })
  await openTab(/Settings|سیٹنگز/)
  await pressButton(/Measurement templates|ناپ کے فارم/)
  return async () => (await readDocument()).templates
}

describe("the template list", () => {
  it.each([[["New template"]], [["Actions for Frock", "Duplicate"]]])(
    "opens the Paywall on the free plan after %j",
    async (buttonNames) => {
      await openTemplates()

      for (const name of buttonNames) await pressButton(name)

      expect(screen.getByRole("button", { name: /Restore/ })).toBeOnTheScreen()
    },
  )

  it("duplicates a built-in template as a custom one", async () => {
    const readTemplates = await openTemplates({
      templates: [buildTemplate({ builtIn: true })],
      entitlement: buildActiveEntitlement(),
    })

    await pressButton("Actions for Frock")
    await pressButton("Duplicate")
    await pressButton("Save template")

    expect(await readTemplates()).toMatchObject([
      { name: "Frock", builtIn: true },
      { name: "Frock copy", builtIn: false, fields: [{ label: "Chest" }, { label: "Shoulder" }] },
    ])
  })

  it("deletes a custom template once the user confirms", async () => {
    const readTemplates = await openTemplates()

    await pressButton("Actions for Frock")
    await pressButton("Delete template")
    await pressButton("Delete template")

    expect(await readTemplates()).toEqual([])
  })

  it("resets an edited built-in template", async () => {
    const readTemplates = await openTemplates({
      templates: [buildTemplate({ id: "mens-shalwar-kameez", builtIn: true })],
    })

    await pressButton("Actions for Frock")
    await pressButton("Reset to original")
    await pressButton("Reset to original")

    expect(await readTemplates()).toEqual([buildDocument().templates[0]])
  })
})

describe("the template editor", () => {
  /** Opens the template, runs `editFields`, saves and returns the stored fields. */
  async function saveEditedFields(editFields) {
    const readTemplates = await openTemplates()
    await pressButton("Frock")
    await editFields()
    await pressButton("Save template")
    return (await readTemplates())[0].fields
  }

  it("reorders fields and keeps their IDs", async () => {
    const fields = await saveEditedFields(async () => {
      await pressButton("Reorder")
      await pressButton("Move Shoulder up")
    })

    expect(fields).toMatchObject([
      { id: "shoulder", label: "Shoulder", order: 0 },
      { id: "chest", label: "Chest", order: 1 },
    ])
  })

  it("deletes a field", async () => {
    const fields = await saveEditedFields(() => pressButton("Delete field 1"))

    expect(fields).toEqual([{ id: "shoulder", label: "Shoulder", unit: "in", order: 0 }])
  })

  it("changes the unit of one field", async () => {
    const fields = await saveEditedFields(() => pressByRole("radio", "Field 2 in centimetres"))

    expect(fields.map((field) => field.unit)).toEqual(["in", "cm"])
  })

  it("shows the error of a blank label when saving from the reorder mode", async () => {
    await saveEditedFields(async () => {
      await pressButton("Add field")
      await pressButton("Reorder")
    })

    expect(screen.getByText("Enter a name for the field")).toBeOnTheScreen()
  })

  it("stores the English term of a label left unchanged in Urdu", async () => {
    const readTemplates = await openTemplates({ profile: { language: "ur" } })

    await pressButton("فراک")
    await enterText(/خانہ .1. کا نام/, "سینہ")
    await pressButton("فارم محفوظ کریں")

    expect(await readTemplates()).toMatchObject([
      { name: "Frock", fields: [{ label: "سینہ" }, { label: "Shoulder" }] },
    ])
  })
})
