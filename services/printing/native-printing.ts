// SCAFFOLD
import type { Services } from "../services"
export function createNativePrintingServices(): Pick<Services, "printer" | "bluetooth"> {
  return {
    printer: { scan: async () => [], connect: async () => {}, write: async () => {} },
    bluetooth: {},
  }
}
