import { act } from "@testing-library/react-native"
import { Button } from "@/components/ui/button"
import { buildActiveEntitlement, buildDocument } from "@/test/factories"
import { advanceTime, doublePressButton, pressButton, renderApp } from "@/test/render-app"
import { SUBSCRIBE_YEARLY } from "@/test/subscription-fixture"
import { FreeOrdersBanner } from "./free-orders-banner"
import { useFeatureGate } from "./use-feature-gate"

// The app's own gated actions are idempotent, so a button with a spy action replaces the banner.
jest.mock("./free-orders-banner", () => ({ FreeOrdersBanner: jest.fn() }))

function GatedButton({ action }) {
  const { runWithAccess } = useFeatureGate("print")
  return <Button label="Run action" onPress={() => runWithAccess(action)} />
}

async function renderGatedButton() {
  const action = jest.fn()
  FreeOrdersBanner.mockImplementation(() => <GatedButton action={action} />)
  const { services } = await renderApp({ document: buildDocument() })
  return { action, billing: services.billing }
}

describe("runWithAccess", () => {
  it("runs the action once after a double tap and a purchase", async () => {
    const { action } = await renderGatedButton()

    await doublePressButton("Run action")
    await pressButton(SUBSCRIBE_YEARLY)

    expect(action).toHaveBeenCalledTimes(1)
  })

  it("runs the action once if a store event grants access before the purchase resolves", async () => {
    const { action, billing } = await renderGatedButton()
    await pressButton("Run action")
    billing.mode = "slow"
    await pressButton(SUBSCRIBE_YEARLY)

    billing.mode = "succeed"
    await act(async () => billing.emitEntitlement(buildActiveEntitlement()))
    await advanceTime(5000)

    expect(action).toHaveBeenCalledTimes(1)
  })
})
