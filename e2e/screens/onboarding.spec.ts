import { defineScreenshot } from "../define-screenshot"
import { FRESH_INSTALL } from "../scenarios"

defineScreenshot("onboarding-language.main", FRESH_INSTALL)

defineScreenshot(
  "onboarding-language.restart-prompt",
  FRESH_INSTALL,
  async ({ page, pressButton }) => {
    await page.getByRole("radio", { checked: false }).click()
    await pressButton(/Continue|آگے چلیں/)
  },
)

defineScreenshot("onboarding-shop.main", FRESH_INSTALL, ({ t, pressButton }) =>
  pressButton(t("onboarding.continue")),
)

defineScreenshot(
  "onboarding-shop.invalid",
  FRESH_INSTALL,
  async ({ t, pressButton, enterText }) => {
    await pressButton(t("onboarding.continue"))
    await enterText(t("profile.phone"), "12345")
    await pressButton(t("onboarding.finish"))
  },
)
