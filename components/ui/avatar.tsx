import { clsx } from "clsx"
import { View } from "react-native"
import { getInitials } from "@/lib/text"
import { AppText } from "./app-text"
import { TONES, type Tone } from "./tones"

type AvatarProps = {
  name: string
  tone?: Tone
  isLarge?: boolean
}

export function Avatar({ name, tone = "primary", isLarge = false }: AvatarProps) {
  const { backgroundClass, color } = TONES[tone]
  return (
    <View
      aria-hidden
      className={clsx(
        "items-center justify-center rounded-full",
        isLarge ? "size-[60px]" : "size-10",
        backgroundClass,
      )}
    >
      <AppText
        variant={isLarge ? "heading" : "label"}
        weight="semibold"
        color={color}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </AppText>
    </View>
  )
}
