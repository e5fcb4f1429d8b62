import { View } from "react-native"
import Svg, { Path } from "react-native-svg"
import { useColors } from "@/providers/theme-provider"

const TOOTH_WIDTH = 12
const TOOTH_HEIGHT = 6

type TornEdgeProps = { width: number }

/** The serrated edge that a printer's tear bar leaves. */
export function TornEdge({ width }: TornEdgeProps) {
  const { paper } = useColors()
  const toothCount = Math.round(width / TOOTH_WIDTH)
  const slopeWidth = width / toothCount / 2
  const tooth = `l${slopeWidth} ${TOOTH_HEIGHT}l${slopeWidth} -${TOOTH_HEIGHT}`

  // It overlaps the paper by one point, so that rounding leaves no seam.
  return (
    <View aria-hidden className="-mt-px">
      <Svg width={width} height={TOOTH_HEIGHT + 1}>
        <Path d={`M0 0v1${tooth.repeat(toothCount)}v-1z`} fill={paper} />
      </Svg>
    </View>
  )
}
