import { clsx } from "clsx"
import { Icon, type IconName } from "./icon"
import { TONES, type Tone } from "./tones"
import { Touchable } from "./touchable"

const OUTLINED = {
  backgroundClass: "border border-border bg-surface",
  color: "foreground",
} as const

type IconButtonProps = {
  icon: IconName
  label: string
  onPress: () => void
  /** The button is outlined if this is omitted. */
  tone?: Tone
  isDisabled?: boolean
}

export function IconButton({ icon, label, onPress, tone, isDisabled = false }: IconButtonProps) {
  const { backgroundClass, color } = tone ? TONES[tone] : OUTLINED
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        "size-11 items-center justify-center rounded-full",
        backgroundClass,
        isDisabled && "opacity-40",
      )}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  )
}
