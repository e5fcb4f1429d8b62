import { clsx } from "clsx"
import { View } from "react-native"
import { Icon, type IconName } from "./icon"
import { TONES, type Tone } from "./tones"

type IconCircleProps = {
  icon: IconName
  tone?: Tone
  size?: number
}

export function IconCircle({ icon, tone = "primary", size = 40 }: IconCircleProps) {
  const { backgroundClass, color } = TONES[tone]
  return (
    <View
      className={clsx("items-center justify-center rounded-full", backgroundClass)}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  )
}
