import { act, render, screen } from "@testing-library/react-native"
import { createRef, useImperativeHandle } from "react"
import { layOutRow } from "@/lib/receipt/row-layout"
import { ServicesProvider } from "@/providers/services-provider"
import { createFakeServices } from "@/test/fake-services"
import { CAPTURED_PNG } from "@/test/images.fake"
import { createPendingPromise } from "@/test/native-results"
import { useLineCapture } from "./use-line-capture"

const LINES = layOutRow({ text: "بقایا", value: "Rs 2,800" }, 32, true)
const HIDDEN = { includeHiddenElements: true }

function CaptureHost({ ref, isSurfaceMounted }) {
  const { captureLines, captureSurface } = useLineCapture()
  useImperativeHandle(ref, () => captureLines)
  return isSurfaceMounted && captureSurface
}

/** Starts a capture of `LINES`. `outcome` resolves with its PNG or its error. */
async function startCapture({ captureView, isSurfaceMounted = true } = {}) {
  const services = await createFakeServices()
  if (captureView) services.images.captureView = captureView
  const captureRef = createRef()
  render(
    <ServicesProvider value={services}>
      <CaptureHost ref={captureRef} isSurfaceMounted={isSurfaceMounted} />
    </ServicesProvider>,
  )

  let outcome
  await act(async () => {
    outcome = captureRef.current(LINES, 384).catch((error) => error)
  })
  return { outcome }
}

it("resolves with the captured image", async () => {
  const { outcome } = await startCapture()

  expect(await outcome).toBe(CAPTURED_PNG)
})

it("draws the lines at a fixed size, whatever the phone's text size", async () => {
  await startCapture({ captureView: createPendingPromise })

  expect(screen.getByText("بقایا", HIDDEN)).toHaveProp("allowFontScaling", false)
})

it("hides the lines from screen readers", async () => {
  await startCapture({ captureView: createPendingPromise })

  expect(screen.queryByText("بقایا")).toBeNull()
})

it("removes the lines after the capture", async () => {
  await startCapture()

  expect(screen.queryByText("بقایا", HIDDEN)).toBeNull()
})

it("rejects if the capture fails", async () => {
  const { outcome } = await startCapture({
    captureView: () => Promise.reject(new Error("The view has no size")),
  })

  expect((await outcome).message).toBe("The view has no size")
})

it.each([
  ["the capture never ends", { captureView: createPendingPromise }],
  ["the surface is never laid out", { isSurfaceMounted: false }],
])("rejects after 15 seconds if %s", async (_description, options) => {
  const { outcome } = await startCapture(options)

  await act(() => jest.advanceTimersByTimeAsync(15_000))

  expect((await outcome).message).toBe("View capture exceeded CAPTURE_TIMEOUT_MS 15000")
})
