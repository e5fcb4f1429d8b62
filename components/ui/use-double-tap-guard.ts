import { useCallback, useRef } from "react"
import { isDoubleTap } from "@/lib/double-tap"
import { useServices } from "@/providers/services-provider"

export type RunOnSingleTap = (action: () => void) => void

/**
 * Returns a function that ignores the second tap of a double tap. For controls whose first tap
 * moves a different control to the same position.
 */
export function useDoubleTapGuard(): RunOnSingleTap {
  const { clock } = useServices()
  const previousTapAtRef = useRef<Date>(undefined)

  return useCallback(
    (action) => {
      if (isDoubleTap(previousTapAtRef.current, clock.now())) return
      previousTapAtRef.current = clock.now()
      action()
    },
    [clock],
  )
}
