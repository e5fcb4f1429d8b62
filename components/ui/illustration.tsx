import { View } from "react-native"
import Svg, { Circle, G, Path } from "react-native-svg"
import { useColors } from "@/providers/theme-provider"

/** SVG path data in a 168 by 168 view box. */
export type IllustrationPaths = {
  /** Closed shapes, outlined and filled, from back to front. */
  shapes: string[]
  lines?: string
  /** Drawn dashed, in the accent color. */
  stitches?: string
}

type IllustrationProps = { paths: IllustrationPaths; size?: number }

export function Illustration({ paths, size = 168 }: IllustrationProps) {
  const colors = useColors()
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 168 168">
        <Circle cx={84} cy={84} r={84} fill={colors["primary-soft"]} />
        <G
          fill="none"
          stroke={colors.primary}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {paths.shapes.map((shape) => (
            <Path key={shape} d={shape} fill={colors.surface} />
          ))}
          {paths.lines !== undefined && <Path d={paths.lines} />}
          {paths.stitches !== undefined && (
            <Path
              d={paths.stitches}
              stroke={colors.accent}
              strokeWidth={2.5}
              strokeDasharray="3 5"
            />
          )}
        </G>
      </Svg>
    </View>
  )
}
