import { LegalDocument } from "@/components/subscription/legal-document"

export function TermsScreen() {
  return <LegalDocument name="terms" icon="document-text-outline" />
}
