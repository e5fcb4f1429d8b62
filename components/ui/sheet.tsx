import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet"
import { useEffect, useRef, type PropsWithChildren } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { AppText } from "./app-text"
import { IsInSheetContext } from "./app-text-input"
import { IconButton } from "./icon-button"
import { MOTION_DURATION_MS } from "./motion"
import { hideToast } from "./toast"
import { useBackButton } from "./use-back-button"
import { useDiscardConfirmation } from "./use-unsaved-changes-guard"
import { useRegisterSheet } from "./sheet-provider"

const MAX_SHEET_WIDTH = 560
const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS }

function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  )
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={style} className="pointer-events-none rounded-t-sheet bg-surface" />
}

function SheetHandle() {
  return (
    <View className="items-center pb-1 pt-2.5">
      <View className="h-1 w-10 rounded-full bg-border" />
    </View>
  )
}

type SheetProps = PropsWithChildren<{
  title: string
  subtitle?: string
  /** Called when the user dismisses the sheet. The parent then unmounts it. */
  onClose: () => void
  /** Makes every way of dismissing the sheet ask first. */
  hasUnsavedChanges?: boolean
  /** Fills the screen, for content whose height changes while the user types. */
  isFullHeight?: boolean
}>

/**
 * A bottom sheet that is open while it is mounted. `children` render in a portal that remounts if
 * a dismissal is cancelled, so form state belongs in the component that renders the `Sheet`.
 */
export function Sheet({
  title,
  subtitle,
  onClose,
  hasUnsavedChanges,
  isFullHeight,
  children,
}: SheetProps) {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const { width } = useWindowDimensions()
  const confirmDiscard = useDiscardConfirmation()
  const modalRef = useRef<BottomSheetModal>(null)
  useRegisterSheet()

  useEffect(() => {
    const modal = modalRef.current
    Keyboard.dismiss()
    hideToast()
    modal?.present()
    return () => {
      Keyboard.dismiss()
      modal?.dismiss()
    }
  }, [])

  async function requestClose() {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose()
    else modalRef.current?.present()
  }

  function handleDismiss() {
    // The library also reports the end of the closing animation that follows an unmount.
    if (modalRef.current) void requestClose()
  }

  useBackButton(requestClose)

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? ["100%"] : undefined}
      topInset={insets.top + 24}
      keyboardBlurBehavior="restore"
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // By default the sheet is one accessibility element, which hides its content from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          className="gap-3 px-5"
          style={{ paddingBottom: insets.bottom + 20 }}
        >
          <View className="flex-row items-center gap-3">
            <View className="flex-1">
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText variant="label" color="foreground-muted">
                  {subtitle}
                </AppText>
              )}
            </View>
            <IconButton icon="close" label={t("common.close")} onPress={requestClose} />
          </View>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  )
}
