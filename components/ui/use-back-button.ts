import { useEffect, useEffectEvent } from "react"
import { BackHandler } from "react-native"

/** Consumes Android's back button while the caller is mounted. The latest caller takes priority. */
export function useBackButton(onPress: () => void): void {
  const handlePress = useEffectEvent(onPress)

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handlePress()
      return true
    })
    return () => subscription.remove()
  }, [])
}
