import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { IconButton } from "./icon-button"
import { ListRow, type ListRowProps } from "./list-row"
import { Sheet } from "./sheet"

export type SheetAction = Omit<ListRowProps, "hasChevron">

type ActionSheetProps = {
  title: string
  actions: SheetAction[]
  onClose: () => void
}

/** A menu. Choosing an action closes it. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            {...action}
            hasChevron={false}
            onPress={() => {
              onClose()
              action.onPress()
            }}
          />
        ))}
      </View>
    </Sheet>
  )
}

/** The title bar button that opens an `ActionSheet`. */
export function MenuButton({ title, actions }: Omit<ActionSheetProps, "onClose">) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("common.moreActions")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  )
}
