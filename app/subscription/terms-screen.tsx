import { LegalPage } from "@/components/subscription/legal-page"

export function TermsScreen() {
  return <LegalPage name="terms" icon="document-text-outline" />
}
