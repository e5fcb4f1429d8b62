import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { AppTextInput } from "./app-text-input"
import { Icon } from "./icon"
import { Touchable } from "./touchable"

type SearchFieldProps = {
  placeholder: string
  value: string
  onChangeText: (text: string) => void
  autoFocus?: boolean
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation()
  const { placeholder, value, onChangeText } = props
  return (
    <View className="min-h-12 flex-row items-center gap-2 rounded-input bg-surface-muted ps-3.5">
      <Icon name="search-outline" color="foreground-muted" />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        {...props}
      />
      {value !== "" && (
        <Touchable
          aria-label={t("common.clearSearchText")}
          onPress={() => onChangeText("")}
          className="size-11 items-center justify-center"
        >
          <Icon name="close-circle" color="foreground-muted" />
        </Touchable>
      )}
    </View>
  )
}

/**
 * A focused `SearchField` that holds its own text. A `Sheet` delivers props one commit late, and a
 * controlled input would revert each keystroke until then.
 */
export function SheetSearchField({
  placeholder,
  onChangeText,
}: Pick<SearchFieldProps, "placeholder" | "onChangeText">) {
  const [text, setText] = useState("")

  function handleChangeText(newText: string) {
    setText(newText)
    onChangeText(newText)
  }

  return (
    <SearchField autoFocus placeholder={placeholder} value={text} onChangeText={handleChangeText} />
  )
}
