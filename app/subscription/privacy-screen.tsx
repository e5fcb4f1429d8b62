import { LegalPage } from "@/components/subscription/legal-page"

export function PrivacyScreen() {
  return <LegalPage name="privacy" icon="shield-checkmark-outline" />
}
