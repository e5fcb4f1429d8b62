import { useCallback, useEffect, useRef, useState, type ReactNode } from "react"
import { PixelRatio, View } from "react-native"
import { removeById } from "@/lib/collections"
import { enforceCaptureTimeout } from "@/lib/receipt/capture-timeout"
import type { CaptureLines } from "@/lib/receipt/rasterize-lines"
import type { TextLine } from "@/lib/receipt/row-layout"
import { useServices } from "@/providers/services-provider"
import { useColors } from "@/providers/theme-provider"
import { ReceiptTextLine } from "./receipt-text-line"

type PendingCapture = {
  id: string
  lines: readonly TextLine[]
  widthDots: number
  onReady: (view: View) => void
}

function CaptureTarget({ lines, widthDots, onReady }: PendingCapture) {
  const { paper } = useColors()
  const viewRef = useRef<View>(null)
  // One pixel per dot. At one point per dot, a phone would have nine times as much to decode.
  const dotSize = 1 / PixelRatio.get()

  // React Native lays out a commit before it runs the effects.
  useEffect(() => {
    if (viewRef.current) onReady(viewRef.current)
  }, [onReady])

  return (
    <View aria-hidden className="pointer-events-none absolute top-full">
      <View
        ref={viewRef}
        collapsable={false}
        style={{ width: widthDots * dotSize, backgroundColor: paper }}
      >
        {lines.map((line, index) => (
          <ReceiptTextLine key={index} line={line} dotSize={dotSize} />
        ))}
      </View>
    </View>
  )
}

type LineCapture = { captureLines: CaptureLines; captureSurface: ReactNode }

/** `captureLines` draws on `captureSurface`, below the screen, and rejects if it is not mounted. */
export function useLineCapture(): LineCapture {
  const { images, system } = useServices()
  const [captures, setCaptures] = useState<PendingCapture[]>([])

  const captureLines = useCallback<CaptureLines>(
    (lines, widthDots) => {
      const id = system.createId()
      const viewPromise = new Promise<View>((onReady) =>
        setCaptures((current) => [...current, { id, lines, widthDots, onReady }]),
      )
      return enforceCaptureTimeout(viewPromise.then(images.captureView)).finally(() =>
        setCaptures((current) => removeById(current, id)),
      )
    },
    [images, system],
  )

  return {
    captureLines,
    captureSurface: captures.map((capture) => <CaptureTarget key={capture.id} {...capture} />),
  }
}
