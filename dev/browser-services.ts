import "./browser.css"
// view-shot imports this on demand, which the dev server cannot serve from outside dev/.
import "html2canvas-pro"
import { TextInput } from "react-native"
import * as v from "valibot"
import { isRtlLanguage } from "@/lib/bidi"
import { createNativeImageService } from "@/services/images"
import type { LayoutDirectionService } from "@/services/layout-direction"
import type { Services } from "@/services/services"
import { createNativeSystemService } from "@/services/system"
import { BrowserDatePicker } from "./browser-date-picker"
import { createBrowserFileService } from "./browser-files"
import { applyDevOptions, devOptionsSchema, type DevOptions } from "./dev-options"

const DIRECTION_KEY = "dev:isRtl"

/** Reads the query parameters, then removes those that would undo the user's changes on a reload. */
function consumeQueryOptions(): DevOptions {
  const url = new URL(location.href)
  const options = v.parse(devOptionsSchema, Object.fromEntries(url.searchParams))
  if (options.scenario !== "large") {
    url.searchParams.delete("scenario")
    url.searchParams.delete("language")
    history.replaceState(null, "", url)
  }
  return options
}

function createLayoutDirectionService({ scenario, language }: DevOptions): LayoutDirectionService {
  const setRtl = (isRtl: boolean) => localStorage.setItem(DIRECTION_KEY, String(isRtl))
  if (scenario || language) setRtl(isRtlLanguage(language ?? "en"))
  return { isRtl: localStorage.getItem(DIRECTION_KEY) === "true", setRtl }
}

/** A browser scrolls a clipped view to reveal a focused input, which displaces an opening sheet. */
function resetClippedViewScroll({ target }: Event): void {
  if (target instanceof HTMLElement && getComputedStyle(target).overflowY === "hidden") {
    target.scrollTop = 0
  }
}

export async function createDevServices(): Promise<Services> {
  addEventListener("scroll", resetClippedViewScroll, { capture: true })
  const options = consumeQueryOptions()
  const system = createNativeSystemService()

  return {
    ...(await applyDevOptions(options)),
    system: {
      ...system,
      getDeviceLanguage: () => options.language ?? system.getDeviceLanguage(),
      restartApp: async () => location.reload(),
    },
    files: createBrowserFileService(),
    images: createNativeImageService(),
    links: {
      openUrl: async (url) => console.info(`openUrl: ${url}`),
      openSystemSettings: async (page) => console.info(`openSystemSettings: ${page}`),
    },
    layoutDirection: createLayoutDirectionService(options),
    controls: {
      DatePicker: BrowserDatePicker,
      isDatePickerModal: false,
      SheetTextInput: TextInput,
    },
  }
}
