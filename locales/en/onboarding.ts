export const onboarding = {
  headline: "Your order book, always in hand",
  introduction:
    "Orders, measurements and payments for your shop. No account, and everything stays on this phone.",
  chooseLanguage: "Choose your language",
  continue: "Continue",
  shopTitle: "Set up your shop",
  shopIntroduction: "These go on your receipts. You can change them later in Settings.",
  finish: "Open my order book",
}
