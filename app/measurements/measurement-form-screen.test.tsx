import { screen } from "@testing-library/react-native"
import { TextInput } from "react-native"
import { buildCustomer, buildDocument, buildMeasurementSet } from "@/test/factories"
import { buildTemplate } from "@/test/measurement-factories"
import {
  doublePressButton,
  enterText,
  openTab,
  pressButton,
  pressByRole,
  renderApp,
} from "@/test/render-app"

/** Presses `buttonName` on Customer detail. Returns a function that reads the stored sets. */
async function openForm(buttonName, overrides) {
  const { readDocument } = await renderApp({
    document: buildDocument({ customers: [buildCustomer()], ...overrides }),
  })
  await openTab("Customers")
  await pressButton("Ali Raza")
  await pressButton(buttonName)
  return async () => (await readDocument()).measurementSets
}

describe("a new set", () => {
  it("applies a fraction key to the focused field", async () => {
    await openForm("Take measurements")
    await enterText("Shoulder", "18")

    await pressButton("½")

    expect(screen.getByLabelText("Shoulder")).toHaveDisplayValue("18½")
  })

  it("focuses the following field on Next", async () => {
    await openForm("Take measurements")

    await pressButton("Next")

    const focusedInput = jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1)
    expect(focusedInput.props["aria-label"]).toBe("Shoulder")
  })

  it("shows the previous value beside a blank field", async () => {
    await openForm("Take new", { measurementSets: [buildMeasurementSet()] })

    expect(screen.getByText("Last 40")).toBeOnTheScreen()
    expect(screen.getByLabelText("Chest")).toHaveDisplayValue("")
  })

  it("starts from all previous values in one tap", async () => {
    await openForm("Take new", { measurementSets: [buildMeasurementSet()] })

    await pressButton("Start from last measurements")

    expect(screen.getByLabelText("Chest")).toHaveDisplayValue("40")
    expect(screen.getByLabelText("Shoulder")).toHaveDisplayValue("18")
  })

  it("adds a style chip to the notes", async () => {
    await openForm("Take measurements")
    await enterText("Notes", "Loose fit")

    await pressByRole("checkbox", "Round daman")

    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Loose fit, Round daman")
  })

  it("requires one value", async () => {
    await openForm("Take measurements")

    await pressButton("Save")

    expect(screen.getByText("Enter at least one measurement")).toBeOnTheScreen()
  })

  it("stops asking for a value once any field has one", async () => {
    await openForm("Take measurements")
    await pressButton("Save")

    await enterText("Chest", "40")

    expect(screen.queryByText("Enter at least one measurement")).not.toBeOnTheScreen()
  })

  it("is saved once after a double tap", async () => {
    const readSets = await openForm("Take measurements")
    await enterText("Chest", "40")

    await doublePressButton("Save")

    expect(await readSets()).toHaveLength(1)
  })

  it("opens the Paywall for a custom template on the free plan", async () => {
    await openForm("Take measurements", {
      templates: [...buildDocument().templates, buildTemplate()],
    })

    await pressByRole("radio", "Frock")

    expect(screen.getByRole("button", { name: /Restore/ })).toBeOnTheScreen()
  })
})

describe("drafts of several templates", () => {
  async function switchFromShirtToTrousers(label, text) {
    const readSets = await openForm("Take measurements")
    await pressByRole("radio", "Shirt")
    await enterText(label, text)
    await pressByRole("radio", "Trousers")
    return readSets
  }

  it("keeps each template's own length", async () => {
    await switchFromShirtToTrousers("Length", "30")
    await enterText("Length", "40")

    await pressByRole("radio", "Shirt")

    expect(screen.getByLabelText("Length")).toHaveDisplayValue("30")
  })

  it("refuses an invalid selected draft before offering to discard another", async () => {
    await switchFromShirtToTrousers("Length", "30")
    await enterText("Waist", "340")

    await pressButton("Save")

    expect(screen.getByRole("alert")).toHaveTextContent(/200/)
  })

  it.each([
    ["Save all", ["Shirt", "Trousers"]],
    ["Save only Trousers", ["Trousers"]],
  ])("saves what the user chooses with %j", async (choice, expectedNames) => {
    const readSets = await switchFromShirtToTrousers("Length", "30")
    await enterText("Length", "40")

    await pressButton("Save")
    await pressButton(choice)

    expect((await readSets()).map((set) => set.templateName)).toEqual(expectedNames)
  })

  it.each([
    ["Length", "201", "Enter a number from 0 to 200, like 40 or 40.5"],
    ["Notes", "Loose fit", "Enter at least one measurement"],
  ])("returns to a hidden draft whose only entry is %s %j", async (label, text, message) => {
    await switchFromShirtToTrousers(label, text)

    await pressButton("Save")

    expect(screen.getByLabelText(label)).toHaveDisplayValue(text)
    expect(screen.getByText(message)).toBeOnTheScreen()
  })

  it("asks before closing with a hidden draft", async () => {
    await switchFromShirtToTrousers("Length", "30")

    await pressButton("Close")

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen()
  })
})

describe("a stored set of a deleted template", () => {
  const measurementSets = [buildMeasurementSet({ templateId: "frock", templateName: "Frock" })]

  it("is corrected on the free plan without losing its other values", async () => {
    const readSets = await openForm("Edit Frock · 2 Jan", { measurementSets })

    await enterText("Chest", "41 1/2")
    await pressButton("Save")

    expect(await readSets()).toMatchObject([{ values: [{ value: 18 }, { value: 41.5 }] }])
  })

  it("is deleted once the user confirms", async () => {
    const readSets = await openForm("Edit Frock · 2 Jan", { measurementSets })

    await pressButton("Delete measurements")
    await pressButton("Delete measurements")

    expect(await readSets()).toEqual([])
  })
})
