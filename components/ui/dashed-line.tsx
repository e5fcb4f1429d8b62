import { View } from "react-native"
import Svg, { Line } from "react-native-svg"
import { useColors, type ColorToken } from "@/providers/theme-provider"

type DashedLineProps = {
  color?: ColorToken
  thickness?: number
}

export function DashedLine({ color = "border", thickness = 1 }: DashedLineProps) {
  const colors = useColors()
  return (
    <View aria-hidden>
      <Svg width="100%" height={thickness}>
        <Line
          x1={0}
          x2="100%"
          y1={thickness / 2}
          y2={thickness / 2}
          stroke={colors[color]}
          strokeWidth={thickness}
          strokeDasharray="5 4"
        />
      </Svg>
    </View>
  )
}
