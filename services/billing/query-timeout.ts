import { enforceTimeout } from "@/lib/async"
import { BillingError } from "./billing-service"

const QUERY_TIMEOUT_MS = 15_000

/** For queries only. A payment sheet or sign-in prompt stays open as long as the user needs. */
export function enforceQueryTimeout<Result>(query: Promise<Result>): Promise<Result> {
  return enforceTimeout(
    query,
    QUERY_TIMEOUT_MS,
    () => new BillingError("unavailable", `Store query exceeded ${QUERY_TIMEOUT_MS} ms`),
  )
}
