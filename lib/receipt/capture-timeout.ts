import { enforceTimeout } from "../async"

const CAPTURE_TIMEOUT_MS = 15_000

/** Rejects if `capture` does not settle, as when its view is never laid out. */
export function enforceCaptureTimeout(capture: Promise<string>): Promise<string> {
  return enforceTimeout(
    capture,
    CAPTURE_TIMEOUT_MS,
    () => new Error(`View capture exceeded CAPTURE_TIMEOUT_MS ${CAPTURE_TIMEOUT_MS}`),
  )
}
