import { Fragment } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated"
import { AppText } from "@/components/ui/app-text"
import { DashedLine } from "@/components/ui/dashed-line"
import type { IconName } from "@/components/ui/icon"
import { IconCircle } from "@/components/ui/icon-circle"
import { MOTION_DURATION_MS } from "@/components/ui/motion"
import { Touchable } from "@/components/ui/touchable"
import { ORDER_STATUSES, type OrderStatus } from "@/lib/schema"
import { useColors } from "@/providers/theme-provider"

const CONNECTOR_THICKNESS = 2

const STEP_ICONS: Record<OrderStatus, IconName> = {
  pending: "time-outline",
  in_progress: "cut-outline",
  completed: "shirt-outline",
}

type ConnectorProps = { isComplete: boolean }

/** A dashed line that a solid line covers once the step after it is reached. */
function Connector({ isComplete }: ConnectorProps) {
  const colors = useColors()
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(isComplete ? "100%" : "0%", { duration: MOTION_DURATION_MS }),
  }))

  return (
    <View className="-mx-3 mt-4 flex-1">
      <DashedLine color="input-border" thickness={CONNECTOR_THICKNESS} />
      <Animated.View
        style={[
          { position: "absolute", height: CONNECTOR_THICKNESS, backgroundColor: colors.primary },
          widthStyle,
        ]}
      />
    </View>
  )
}

type StatusStepperProps = {
  status: OrderStatus
  onChange: (status: OrderStatus) => void
}

export function StatusStepper({ status, onChange }: StatusStepperProps) {
  const { t } = useTranslation()
  const currentIndex = ORDER_STATUSES.indexOf(status)

  return (
    <View role="radiogroup" className="flex-row items-start">
      {ORDER_STATUSES.map((step, index) => {
        const isCurrent = index === currentIndex
        const isPassed = index < currentIndex
        const inactiveTone = isPassed ? "primary" : "neutral"
        return (
          <Fragment key={step}>
            {index > 0 && <Connector isComplete={index <= currentIndex} />}
            <Touchable
              role="radio"
              aria-checked={isCurrent}
              onPress={() => onChange(step)}
              className="min-w-20 shrink items-center gap-1"
            >
              <IconCircle
                size={34}
                icon={isPassed ? "checkmark" : STEP_ICONS[step]}
                tone={isCurrent ? "selected" : inactiveTone}
              />
              <AppText
                variant="caption"
                maxFontSizeMultiplier={1.3}
                align="center"
                color={index <= currentIndex ? "foreground" : "foreground-muted"}
              >
                {t(`orders.status.${step}`)}
              </AppText>
            </Touchable>
          </Fragment>
        )
      })}
    </View>
  )
}
