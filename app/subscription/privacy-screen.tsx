import { LegalDocument } from "@/components/subscription/legal-document"

export function PrivacyScreen() {
  return <LegalDocument name="privacy" icon="shield-checkmark-outline" />
}
