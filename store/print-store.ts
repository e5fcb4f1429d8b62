import { createStore, type StoreApi } from "zustand/vanilla"
import { shallow } from "zustand/vanilla/shallow"
import { isDoubleTap } from "@/lib/double-tap"
import type { PrintRequest } from "@/lib/receipt/print-request"
import { selectOrder } from "@/lib/selectors"
import { canUseFeature } from "@/lib/subscription/feature-gate"
import type { PrinterFailure } from "@/services/printing/printer-transport"
import type { Services } from "@/services/services"
import type { ConnectionStore } from "./printer-connection-store"
import type { ShopStore } from "./shop-store"

export type PrintFailure =
  PrinterFailure | "no_printer" | "encoding_failed" | "subscription_required"

type EncodeRequest = (request: PrintRequest) => Promise<Uint8Array>

export type PrintState = {
  /** In printing order. A request is removed only once it is printed or discarded. */
  requests: PrintRequest[]
  /** The fraction of the first request that has been sent, or null if it is not printing. */
  progress: number | null
  /** Why the first request failed. The queue is stopped while this is set. */
  failure: PrintFailure | null
  /** Adds `request` unless it is a duplicate, and resumes the queue. */
  enqueueRequest(request: PrintRequest): void
  /**
   * Prints the first request unless the queue is busy or stopped. Resolves with true if it was
   * printed and no request remains.
   */
  printNextRequest(encodeRequest: EncodeRequest): Promise<boolean>
  resumeQueue(): void
  discardRequest(request: PrintRequest): void
}

export type PrintStore = StoreApi<PrintState>

/** Creates the print queue. */
export function createPrintStore(
  { clock }: Pick<Services, "clock">,
  shopStore: ShopStore,
  connectionStore: ConnectionStore,
): PrintStore {
  let lastEnqueued: { request: PrintRequest; enqueuedAt: Date } | null = null

  // A short job on an open connection can finish between the two taps of a double tap.
  function isRepeatedTap(request: PrintRequest): boolean {
    if (!lastEnqueued || !shallow(lastEnqueued.request, request)) return false
    return isDoubleTap(lastEnqueued.enqueuedAt, clock.now())
  }

  // Each attempt encodes again, so a retry prints the current balance at the current paper width.
  async function sendRequest(
    request: PrintRequest,
    encodeRequest: EncodeRequest,
    onProgress: (fraction: number) => void,
  ): Promise<PrintFailure | null> {
    const { document } = shopStore.getState()
    if (!canUseFeature(document, "print", clock.now())) return "subscription_required"
    if (!document.printer) return "no_printer"

    const bytes = await encodeRequest(request).catch(() => null)
    if (!bytes) return "encoding_failed"

    return connectionStore.getState().sendBytes(document.printer.deviceId, bytes, onProgress)
  }

  const store = createStore<PrintState>()((set, get) => {
    const getOtherRequests = (request: PrintRequest) =>
      get().requests.filter((queuedRequest) => queuedRequest !== request)

    return {
      requests: [],
      progress: null,
      failure: null,

      enqueueRequest(request) {
        get().resumeQueue()
        const isQueued = get().requests.some((queuedRequest) => shallow(queuedRequest, request))
        if (isQueued || isRepeatedTap(request)) return
        lastEnqueued = { request, enqueuedAt: clock.now() }
        set({ requests: [...get().requests, request] })
      },

      async printNextRequest(encodeRequest) {
        const [request] = get().requests
        if (!request || get().progress !== null || get().failure) return false

        set({ progress: 0 })
        const failure = await sendRequest(request, encodeRequest, (progress) => set({ progress }))
        const shouldRemainQueued = failure !== null && get().requests.includes(request)
        if (shouldRemainQueued) set({ progress: null, failure })
        else set({ progress: null, requests: getOtherRequests(request) })
        return failure === null && get().requests.length === 0
      },

      resumeQueue: () => set({ failure: null }),

      discardRequest(request) {
        const requests = getOtherRequests(request)
        // An encoding failure belongs to one request. Any other applies to the remaining ones too.
        const isStopped = requests.length > 0 && get().failure !== "encoding_failed"
        set({ requests, failure: isStopped ? get().failure : null })
      },
    }
  })

  shopStore.subscribe(({ document }) => {
    const { requests, discardRequest } = store.getState()
    for (const request of requests) {
      const isOrderDeleted = request.kind !== "test_page" && !selectOrder(document, request.orderId)
      if (isOrderDeleted) discardRequest(request)
    }
  })

  return store
}
