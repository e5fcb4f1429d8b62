import { useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { AccessibilityInfo } from "react-native"
import { NoticeBanner } from "@/components/ui/notice"
import { useSubscriptionStore } from "@/providers/subscription-provider"
import { useStoreName } from "./use-store-name"

const SLOW_NOTICE_DELAY_MS = 2500

const NOTICES = {
  slow: { icon: "time-outline", tone: "info", key: "subscription.slow" },
  inactive: { icon: "hourglass-outline", tone: "info", key: "subscription.purchase.pending" },
  cancelled: {
    icon: "close-circle-outline",
    tone: "neutral",
    key: "subscription.purchase.cancelled",
  },
  refused: { icon: "alert-circle-outline", tone: "danger", key: "subscription.purchase.refused" },
  unavailable: { icon: "cloud-offline-outline", tone: "warning", key: "subscription.unreachable" },
} as const

type AnnouncedNoticeProps = { kind: keyof typeof NOTICES }

function AnnouncedNotice({ kind }: AnnouncedNoticeProps) {
  const { t } = useTranslation()
  const store = useStoreName()
  const { icon, tone, key } = NOTICES[kind]
  const message = t(key, { store })

  // VoiceOver has no live regions.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message)
  }, [message])

  return <NoticeBanner icon={icon} tone={tone} message={message} />
}

function SlowStoreNotice() {
  const [isSlow, setIsSlow] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_NOTICE_DELAY_MS)
    return () => clearTimeout(timer)
  }, [])
  return isSlow ? <AnnouncedNotice kind="slow" /> : null
}

/** Says that the store is slow to answer, or why the last purchase gave no access. */
export function PurchaseNotice() {
  const outcome = useSubscriptionStore((state) => state.purchaseOutcome)
  const isWaiting = useSubscriptionStore(
    (state) => state.priceStatus === "loading" || state.activeOperation !== null,
  )
  if (outcome) return <AnnouncedNotice kind={outcome} />
  return isWaiting ? <SlowStoreNotice /> : null
}
