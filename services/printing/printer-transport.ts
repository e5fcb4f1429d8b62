export type PrinterDevice = {
  id: string
  name: string
  /** True if the device announces itself as a printer. Many printers do not. */
  isKnownPrinter: boolean
}

/** Every call settles within a timeout. */
export type PrinterTransport = {
  /** Resolves with the nearby devices. `onUpdate` receives the partial list during the scan. */
  scan(onUpdate?: (devices: PrinterDevice[]) => void): Promise<PrinterDevice[]>
  /** Pairs with device `id` if the platform requires it, and replaces any other connection. */
  connect(id: string): Promise<void>
  /** Leaves the connection open, because `bytes` may still be in transit when this resolves. */
  write(bytes: Uint8Array): Promise<void>
  /** Never rejects. */
  disconnect(): Promise<void>
}

export type PrinterFailure =
  "off" | "denied" | "unreachable" | "interrupted" | "pairing_failed" | "unsupported"

export class PrinterError extends Error {
  readonly failure: PrinterFailure

  constructor(failure: PrinterFailure, message: string) {
    super(message)
    this.name = "PrinterError"
    this.failure = failure
  }
}

/** Returns the failure that `error` names. Any other rejection of a transport is `unreachable`. */
export function getPrinterFailure(error: unknown): PrinterFailure {
  return error instanceof PrinterError ? error.failure : "unreachable"
}
