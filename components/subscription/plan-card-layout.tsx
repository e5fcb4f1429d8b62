import type { PropsWithChildren, ReactNode } from "react"
import { View } from "react-native"
import { AppText } from "@/components/ui/app-text"
import { HeroCard } from "@/components/ui/hero-card"

type PlanCardLayoutProps = PropsWithChildren<{
  title: string
  /** Shown at the end of the title's row. */
  accessory: ReactNode
  message?: string
}>

export function PlanCardLayout({ title, accessory, message, children }: PlanCardLayoutProps) {
  return (
    <HeroCard className="gap-3">
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText role="heading" variant="heading" color="hero-foreground">
            {title}
          </AppText>
          {accessory}
        </View>
        {message !== undefined && (
          <AppText variant="label" color="hero-muted">
            {message}
          </AppText>
        )}
      </View>
      {children}
    </HeroCard>
  )
}
