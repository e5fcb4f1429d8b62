import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { PAYMENT_METHOD_ICONS } from "@/components/payments/payment-method-picker"
import { IconCircle } from "@/components/ui/icon-circle"
import type { PaymentStatistics } from "@/lib/statistics/payment-statistics"
import { useFormatters } from "@/providers/formatters-provider"
import { ProportionRow } from "./proportion-row"
import { StatisticsCard } from "./statistics-card"

type PaymentMethodsCardProps = { payments: PaymentStatistics }

export function PaymentMethodsCard({ payments: { byMethod, total } }: PaymentMethodsCardProps) {
  const { t } = useTranslation()
  const { formatMoney } = useFormatters()
  if (byMethod.length === 0) return null

  return (
    <StatisticsCard title={t("statistics.payments.byMethod")}>
      {byMethod.map(({ method, amount }) => (
        <View key={method} accessible className="flex-row items-center gap-3">
          <IconCircle icon={PAYMENT_METHOD_ICONS[method]} size={34} />
          <ProportionRow
            label={t(`payments.method.${method}`)}
            value={formatMoney(amount)}
            fraction={amount / total}
          />
        </View>
      ))}
    </StatisticsCard>
  )
}
