import Ionicons from "@expo/vector-icons/Ionicons"
import { useServices } from "@/providers/services-provider"
import { useColors, type ColorToken } from "@/providers/theme-provider"

export type IconName = keyof typeof Ionicons.glyphMap

const DIRECTIONAL_ICONS = new Set<IconName>([
  "chevron-back",
  "chevron-forward",
  "arrow-undo-outline",
  "trending-up",
  "trending-down",
])
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] }

type IconProps = {
  name: IconName
  size?: number
  color?: ColorToken
}

/** A decorative icon. Directional icons are mirrored in a right-to-left layout. */
export function Icon({ name, size = 20, color = "foreground" }: IconProps) {
  const colors = useColors()
  const { isRtl } = useServices().layoutDirection
  const style = isRtl && DIRECTIONAL_ICONS.has(name) ? MIRRORED_STYLE : undefined
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />
}
