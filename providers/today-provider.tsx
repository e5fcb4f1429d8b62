import { useEffect, useState, type PropsWithChildren } from "react"
import { addCalendarDays, toCalendarDate, toLocalDate, type CalendarDate } from "@/lib/dates"
import { createRequiredContext } from "./create-required-context"
import { useServices } from "./services-provider"

const [TodayContext, useToday] = createRequiredContext<CalendarDate>("TodayProvider")

export { useToday }

/** Provides the local date, updated at midnight and when the app returns to the foreground. */
export function TodayProvider({ children }: PropsWithChildren) {
  const { clock, system } = useServices()
  const [today, setToday] = useState(() => toCalendarDate(clock.now()))

  useEffect(() => {
    let midnightTimer: ReturnType<typeof setTimeout>

    function updateToday() {
      const now = clock.now()
      const date = toCalendarDate(now)
      const nextMidnight = toLocalDate(addCalendarDays(date, 1))
      setToday(date)
      clearTimeout(midnightTimer)
      midnightTimer = setTimeout(updateToday, nextMidnight.getTime() - now.getTime())
    }

    updateToday()
    const unsubscribe = system.subscribeToForeground(updateToday)
    return () => {
      clearTimeout(midnightTimer)
      unsubscribe()
    }
  }, [clock, system])

  return <TodayContext value={today}>{children}</TodayContext>
}
