import { clsx } from "clsx"
import { View } from "react-native"
import { AppText } from "./app-text"
import { Icon, type IconName } from "./icon"
import { ProMark } from "./pro-mark"
import { TONES } from "./tones"
import { Touchable } from "./touchable"

export type ListRowProps = {
  icon: IconName
  label: string
  onPress: () => void
  description?: string
  value?: string
  hasChevron?: boolean
  isDestructive?: boolean
  isLocked?: boolean
}

/** A row of a settings group or of an action sheet. */
export function ListRow({
  icon,
  label,
  onPress,
  description,
  value,
  hasChevron = true,
  isDestructive,
  isLocked,
}: ListRowProps) {
  const tone = TONES[isDestructive ? "danger" : "primary"]
  return (
    <Touchable onPress={() => onPress()} className="min-h-[52px] flex-row items-center gap-3 py-2">
      <View
        className={clsx("size-8 items-center justify-center rounded-[10px]", tone.backgroundClass)}
      >
        <Icon name={icon} size={18} color={tone.color} />
      </View>
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText color={isDestructive ? "danger" : "foreground"} className="shrink">
            {label}
          </AppText>
          {value !== undefined && (
            <AppText variant="label" color="foreground-muted" numberOfLines={1} className="shrink">
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="label" color="foreground-muted">
            {description}
          </AppText>
        )}
      </View>
      {isLocked && <ProMark />}
      {hasChevron && <Icon name="chevron-forward" size={18} color="foreground-muted" />}
    </Touchable>
  )
}
