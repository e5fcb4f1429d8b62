import { createContext, useContext, type Context } from "react"

/** Returns a context and a hook that reads it and throws outside the provider `providerName`. */
export function createRequiredContext<Value>(
  providerName: string,
): [Context<Value | null>, () => Value] {
  const RequiredContext = createContext<Value | null>(null)

  function useRequiredContext(): Value {
    const value = useContext(RequiredContext)
    if (value === null) throw new Error(`${providerName} is missing from the component tree`)
    return value
  }

  return [RequiredContext, useRequiredContext]
}
