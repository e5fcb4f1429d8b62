import { screen } from "@testing-library/react-native"
import { pressAndFinishTask } from "@/test/backup-steps"
import { buildDocument, buildOrder } from "@/test/factories"
import { pressButton, renderApp } from "@/test/render-app"

beforeEach(async () => {
  await renderApp({
    document: buildDocument({ orders: [buildOrder()], lastExportedAt: "2027-01-01T06:00:00.000Z" }),
    now: new Date("2027-01-16T06:00:00Z"),
  })
})

it("names the last export once a change is 14 days old", () => {
  expect(screen.getByText("No backup since 1 Jan")).toBeOnTheScreen()
})

it("disappears after a confirmed export", async () => {
  await pressAndFinishTask("Back up")
  await pressButton("Yes, it’s saved")

  expect(screen.queryByText(/No backup since/)).not.toBeOnTheScreen()
})
