import type { BillingService } from "./billing/billing-service"
import type { Controls } from "./controls"
import type { FileService } from "./files"
import type { ImageService } from "./images"
import type { LayoutDirectionService } from "./layout-direction"
import type { LinkService } from "./links"
import type { BluetoothService } from "./printing/bluetooth-service"
import type { PrinterTransport } from "./printing/printer-transport"
import type { KeyValueStorage } from "./storage/key-value-storage"
import type { SystemService } from "./system"

export type Clock = { now(): Date }

/** Every outside dependency of the app. An entry point builds this object and passes it to `App`. */
export type Services = {
  storage: KeyValueStorage
  clock: Clock
  system: SystemService
  billing: BillingService
  printer: PrinterTransport
  bluetooth: BluetoothService
  files: FileService
  images: ImageService
  links: LinkService
  layoutDirection: LayoutDirectionService
  controls: Controls
}
