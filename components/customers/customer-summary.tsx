import type { PropsWithChildren } from "react"
import { Avatar } from "@/components/ui/avatar"
import { SummaryRow } from "@/components/ui/summary-row"
import type { Customer } from "@/lib/schema"
import { useFormatters } from "@/providers/formatters-provider"

type CustomerSummaryProps = PropsWithChildren<{ customer: Customer }>

/** A customer's initials, name and phone in a row that ends with `children`. */
export function CustomerSummary({ customer, children }: CustomerSummaryProps) {
  const { formatPhone } = useFormatters()
  return (
    <SummaryRow
      leading={<Avatar name={customer.name} />}
      title={customer.name}
      subtitle={formatPhone(customer.phone)}
    >
      {children}
    </SummaryRow>
  )
}
