import { clsx } from "clsx"
import { View } from "react-native"
import { AppText } from "./app-text"
import { Icon, type IconName } from "./icon"
import { TONES, type Tone } from "./tones"

type TagProps = {
  label: string
  tone: Tone
  icon?: IconName
}

export function Tag({ label, tone, icon }: TagProps) {
  const { backgroundClass, color } = TONES[tone]
  return (
    <View
      className={clsx("min-h-6 flex-row items-center gap-1 rounded-full px-2.5", backgroundClass)}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="caption" weight="semibold" color={color}>
        {label}
      </AppText>
    </View>
  )
}
