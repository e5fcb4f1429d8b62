import type { PropsWithChildren, ReactNode } from "react"
import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { Card } from "@/components/ui/card"

type StatisticsCardProps = PropsWithChildren<{
  title: string
  /** Shown at the end of the title's row. */
  accessory?: ReactNode
}>

export function StatisticsCard({ title, accessory, children }: StatisticsCardProps) {
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText role="heading" weight="semibold">
          {title}
        </AppText>
        {accessory}
      </View>
      {children}
    </Card>
  )
}
