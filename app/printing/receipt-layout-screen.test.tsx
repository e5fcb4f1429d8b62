import { screen } from "@testing-library/react-native"
import { buildDocument } from "@/test/factories"
import { enterText, openTab, pressButton, pressByRole, renderApp } from "@/test/render-app"

async function openLayout() {
  const app = await renderApp({ document: buildDocument({ profile: { address: "Main Bazaar" } }) })
  await openTab("Settings")
  await pressButton("Receipt layout")
  return app
}

it("removes a section from the preview when its toggle is turned off", async () => {
  await openLayout()
  expect(screen.getByText("2 x 1,500")).toBeOnTheScreen()

  await pressByRole("switch", "Line items")

  expect(screen.queryByText("2 x 1,500")).toBeNull()
})

it("saves a toggle at once", async () => {
  const { readDocument } = await openLayout()

  await pressByRole("switch", "Address")

  expect((await readDocument()).receiptLayout.showAddress).toBe(false)
})

it("saves the trimmed footer as it is typed", async () => {
  const { readDocument } = await openLayout()

  await enterText("Footer", " Thank you ")

  expect((await readDocument()).receiptLayout.footer).toBe("Thank you")
})

it("says which shop details are missing", async () => {
  await openLayout()

  expect(screen.getByRole("switch", { name: "Logo" })).toHaveTextContent(/Not added yet/)
  expect(screen.getByRole("switch", { name: "Address" })).toHaveTextContent("Address")
})

it.each([
  ["preview", "Thank you"],
  ["character count", "9/120"],
])("updates the %s as the footer is typed", async (_part, expectedText) => {
  await openLayout()

  await enterText("Footer", "Thank you")

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

it("refuses a footer of 121 characters", async () => {
  const { readDocument } = await openLayout()

  await enterText("Footer", "a".repeat(121))

  expect(screen.getByText("Use 120 characters or fewer")).toBeOnTheScreen()
  expect((await readDocument()).receiptLayout.footer).toBe("")
})

it("asks before leaving with a footer that is not saved", async () => {
  await openLayout()
  await enterText("Footer", "a".repeat(121))

  await pressButton("Back")

  expect(screen.getByRole("button", { name: "Keep editing" })).toBeOnTheScreen()
})
