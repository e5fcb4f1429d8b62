import { clsx } from "clsx"
import { useState, type PropsWithChildren } from "react"
import { View, type LayoutRectangle } from "react-native"
import Svg, { Rect } from "react-native-svg"
import { useColors } from "@/providers/theme-provider"

type HeroCardProps = PropsWithChildren<{ className?: string }>

/** The indigo card with a dashed stitch inside its edge. */
export function HeroCard({ className, children }: HeroCardProps) {
  const colors = useColors()
  const [outline, setOutline] = useState<LayoutRectangle>()

  return (
    <View className={clsx("rounded-hero bg-hero p-5", className)}>
      <View
        aria-hidden
        className="pointer-events-none absolute inset-1.5"
        onLayout={(event) => setOutline(event.nativeEvent.layout)}
      >
        {outline && outline.width > 0 && (
          <Svg width={outline.width} height={outline.height}>
            <Rect
              x={0.5}
              y={0.5}
              width={outline.width - 1}
              height={outline.height - 1}
              rx={14}
              fill="none"
              stroke={colors.accent}
              strokeOpacity={0.55}
              strokeDasharray="4 3"
            />
          </Svg>
        )}
      </View>
      {children}
    </View>
  )
}
