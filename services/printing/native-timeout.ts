import { enforceTimeout } from "@/lib/async"
import { PrinterError } from "./printer-transport"

/** Settles as the native `call` does, or rejects with `unreachable` after `timeoutMs`. */
export function enforceNativeTimeout<Value>(
  operationName: string,
  timeoutMs: number,
  call: Promise<Value>,
): Promise<Value> {
  return enforceTimeout(
    call,
    timeoutMs,
    () => new PrinterError("unreachable", `${operationName} exceeded timeoutMs ${timeoutMs}`),
  )
}
