// SCAFFOLD
import type { Services } from "@/services/services"
export const PRINTER_MODES = ["ready", "off", "denied", "unreachable"] as const
export type PrinterMode = (typeof PRINTER_MODES)[number]
export function createFakePrintingServices(
  _mode: PrinterMode,
): Pick<Services, "printer" | "bluetooth"> {
  return {
    printer: { scan: async () => [], connect: async () => {}, write: async () => {} },
    bluetooth: {},
  }
}
