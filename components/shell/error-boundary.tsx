import { hide as hideSplashScreen } from "expo-splash-screen"
import { Component, type PropsWithChildren, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import type { IllustrationPaths } from "@/components/ui/illustration"
import { Screen, ScrollBody } from "@/components/ui/screen"
import { getLanguageForDirection } from "@/lib/bidi"
import { LanguageProvider } from "@/providers/language-provider"
import { useServices } from "@/providers/services-provider"

const SPOOL_ILLUSTRATION: IllustrationPaths = {
  shapes: ["M50 52h48v64H50z", "M42 40h64v12H42z", "M42 116h64v12H42z"],
  lines: "M50 70l48-8M50 84l48-8M50 98l48-8",
  stitches: "M100 102c30 2 42-22 28-26s-16 30 2 44",
}

function CrashMessage() {
  const { t } = useTranslation()
  const { system } = useServices()
  return (
    <Screen>
      <ScrollBody>
        <EmptyState
          illustration={SPOOL_ILLUSTRATION}
          title={t("shell.crash.title")}
          message={t("shell.crash.message")}
        >
          <Button icon="refresh" label={t("shell.restart")} onPress={system.restartApp} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  )
}

/** The store is unmounted after a crash, so the language is inferred from the layout direction. */
function CrashScreen() {
  const { isRtl } = useServices().layoutDirection
  return (
    <LanguageProvider language={getLanguageForDirection(isRtl)}>
      <CrashMessage />
    </LanguageProvider>
  )
}

type ErrorBoundaryState = { hasError: boolean }

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false }

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true }
  }

  componentDidCatch(): void {
    hideSplashScreen()
  }

  render(): ReactNode {
    return this.state.hasError ? <CrashScreen /> : this.props.children
  }
}
