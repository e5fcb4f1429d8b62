import { clsx } from "clsx"
import { useState, type PropsWithChildren, type ReactNode, type Ref } from "react"
import { ScrollView, View } from "react-native"
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { FLOATING_BUTTON_CLEARANCE } from "./floating-button"
import { useBottomInset } from "./use-bottom-inset"

export const GUTTER = 16
const WIDTH_CLASSES = { form: "max-w-form", content: "max-w-content", full: "" }

type ContentWidth = keyof typeof WIDTH_CLASSES

/** The root of every screen: the background, clear of the status bar and side cutouts. */
export function Screen({ children }: PropsWithChildren) {
  const { top, left, right } = useSafeAreaInsets()
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingHorizontal: Math.max(left, right) }}
    >
      <View className="flex-1">{children}</View>
    </View>
  )
}

type ContentColumnProps = PropsWithChildren<{ width?: ContentWidth; className?: string }>

/** A centered column with the gutter and 12 points between its children. */
export function ContentColumn({ width = "content", className, children }: ContentColumnProps) {
  return (
    <View className={clsx("w-full gap-3 self-center px-4", WIDTH_CLASSES[width], className)}>
      {children}
    </View>
  )
}

/** The bar that holds a screen's main actions. */
export function ScreenFooter({ width, children }: ContentColumnProps) {
  const paddingBottom = useBottomInset()
  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom }}>
      <ContentColumn width={width} className="py-3">
        {children}
      </ContentColumn>
    </View>
  )
}

type ScrollBodyProps = PropsWithChildren<{
  width?: ContentWidth
  footer?: ReactNode
  hasFloatingButton?: boolean
}>

/** The scrolling body of a screen that has no text input. */
export function ScrollBody({ width, footer, hasFloatingButton, children }: ScrollBodyProps) {
  const bottomInset = useBottomInset()
  const clearance = hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : GUTTER
  return (
    <>
      <ScrollView
        contentContainerStyle={{
          flexGrow: 1,
          paddingBottom: clearance + (footer ? 0 : bottomInset),
        }}
      >
        <ContentColumn width={width} className="grow">
          {children}
        </ContentColumn>
      </ScrollView>
      {footer ? <ScreenFooter width={width}>{footer}</ScreenFooter> : null}
    </>
  )
}

type FormBodyProps = PropsWithChildren<{
  footer?: ReactNode
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>
}>

/** The scrolling body of a form. The focused input and `footer` stay above the keyboard. */
export function FormBody({ footer, scrollViewRef, children }: FormBodyProps) {
  const bottomInset = useBottomInset()
  const [footerHeight, setFooterHeight] = useState(0)
  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight + 2 * GUTTER}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: GUTTER + (footer ? 0 : bottomInset) }}
      >
        <ContentColumn width="form">{children}</ContentColumn>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <ScreenFooter width="form">{footer}</ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </>
  )
}
