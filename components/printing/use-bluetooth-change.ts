import { useEffect, useEffectEvent } from "react"
import { useServices } from "@/providers/services-provider"
import type { BluetoothState } from "@/services/printing/bluetooth-service"

/** Calls `onChange` when Bluetooth is switched on or off, and when the user returns to the app. */
export function useBluetoothChange(onChange: (state: BluetoothState) => void): void {
  const { bluetooth, system } = useServices()
  const handleState = useEffectEvent(onChange)

  useEffect(() => {
    // Android's permission prompt causes a foreground event, so prompting from here would loop.
    const readState = () => void bluetooth.getState().then((state) => handleState(state))
    const unsubscribeFromForeground = system.subscribeToForeground(readState)
    const unsubscribeFromPower = bluetooth.subscribeToPowerChange(readState)
    return () => {
      unsubscribeFromForeground()
      unsubscribeFromPower()
    }
  }, [bluetooth, system])
}
