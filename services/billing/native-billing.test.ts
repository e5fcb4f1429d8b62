import { Platform } from "react-native"
import { loadStoreBillingModule } from "@/modules/store-billing"
import { createPlayFixture, createStoreKitFixture } from "@/test/store-billing.fake"
import { createNativeBillingService } from "./native-billing"

jest.mock("@/modules/store-billing", () => ({ loadStoreBillingModule: jest.fn() }))
jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => ({ isInternetReachable: true }),
}))

describe.each([
  ["ios", createStoreKitFixture().storeKit, "$2.01"],
  ["android", createPlayFixture().play, "Rs 600"],
])("createNativeBillingService on %s", (platform, nativeModule, expectedPrice) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", platform)
  })

  it("reads prices from the platform's store", async () => {
    loadStoreBillingModule.mockReturnValue(nativeModule)

    const [monthlyPrice] = await createNativeBillingService().getPlans()

    expect(monthlyPrice.displayPrice).toBe(expectedPrice)
  })

  it.each(["getPlans", "purchase", "restore", "getEntitlement"])(
    "%s rejects as unavailable without the native module",
    async (methodName) => {
      loadStoreBillingModule.mockReturnValue(null)
      const billing = createNativeBillingService()

      await expect(billing[methodName]("monthly")).rejects.toMatchObject({ code: "unavailable" })
    },
  )
})
