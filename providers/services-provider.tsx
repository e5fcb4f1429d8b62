import { useState } from "react"
import type { Services } from "@/services/services"
import { createRequiredContext } from "./create-required-context"

export const [ServicesProvider, useServices] = createRequiredContext<Services>("ServicesProvider")

/**
 * Returns `existingId`, or a new ID that is constant while the calling form is mounted. A second
 * tap on Save therefore addresses the same record and cannot create another.
 */
export function useRecordId(existingId?: string): string {
  const { system } = useServices()
  const [newId] = useState(system.createId)
  return existingId ?? newId
}
