export type PrinterDevice = { id: string; name: string }

export type PrinterTransport = {
  scan(): Promise<PrinterDevice[]>
  connect(id: string): Promise<void>
  write(bytes: Uint8Array): Promise<void>
}
