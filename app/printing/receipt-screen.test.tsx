import { screen } from "@testing-library/react-native"
import { buildDocument, buildOrder } from "@/test/factories"
import { CAPTURED_PNG } from "@/test/images.fake"
import { buildPrintingShop } from "@/test/receipt-fixtures"
import { doublePressButton, openTab, pressButton, pressByRole, renderApp } from "@/test/render-app"

async function openReceipt(document = buildPrintingShop()) {
  const { services } = await renderApp({ document })
  await openTab("Orders")
  await pressButton(/#0001.*·/)
  await pressButton("More actions")
  await pressButton("View and share receipt")
  return services
}

it("switches the preview from the receipt to the slip", async () => {
  await openReceipt()
  expect(screen.getByText("2 x 1,500")).toBeOnTheScreen()

  await pressByRole("radio", "Slip")

  expect(screen.getByText("x 2")).toBeOnTheScreen()
})

it("shares the slip as an image on the free plan", async () => {
  const { files } = await openReceipt(buildDocument({ orders: [buildOrder()] }))

  await pressByRole("radio", "Slip")
  await pressButton("Share as image")

  expect(files.shareImage).toHaveBeenCalledWith("slip-0001.png", CAPTURED_PNG)
})

it("shares once after a double tap", async () => {
  const { files } = await openReceipt()

  await doublePressButton("Share as image")

  expect(files.shareImage).toHaveBeenCalledTimes(1)
})

it("offers to try again after a capture fails", async () => {
  const { files, images } = await openReceipt()
  images.captureView.mockRejectedValueOnce(new Error("Out of memory"))
  await pressButton("Share as image")
  expect(screen.getByText("Could not share the image")).toBeOnTheScreen()

  await pressButton("Try again")

  expect(files.shareImage).toHaveBeenCalledWith("receipt-0001.png", CAPTURED_PNG)
})
