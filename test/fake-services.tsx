import { TextInput } from "react-native"
import { createFakeBilling } from "@/dev/billing.fake"
import { createDocumentStorage } from "@/services/storage/document-storage"
import { createShopStore } from "@/store/shop-store"
import { NOW } from "./factories"
import { createFakeFileService } from "./files.fake"
import { createFakeImageService } from "./images.fake"
import { createFakePrintingServices } from "./printer.fake"
import { createFakeStorage } from "./storage.fake"
import { createFakeSystem } from "./system.fake"

function FakeDatePicker({ value, onChange }) {
  return <TextInput aria-label="Date picker" value={value} onChangeText={onChange} />
}

/**
 * Returns a fake of every service, with `document` already stored. Enables Jest's fake timers at
 * `now`, which the clock follows.
 */
export async function createFakeServices({
  document,
  now = NOW,
  billingMode = "succeed",
  printerMode = "ready",
  deviceLanguage = "en",
} = {}) {
  jest.useFakeTimers({ now })
  const clock = { now: () => new Date() }
  const storage = createFakeStorage()
  if (document) await createDocumentStorage(storage).saveDocument(document)

  return {
    storage,
    clock,
    system: createFakeSystem(deviceLanguage),
    billing: createFakeBilling({ clock, mode: billingMode, entitlement: document?.entitlement }),
    ...createFakePrintingServices(printerMode),
    files: createFakeFileService(),
    images: createFakeImageService(),
    links: { openUrl: jest.fn(async () => {}), openSystemSettings: jest.fn(async () => {}) },
    layoutDirection: { isRtl: document?.profile.language === "ur", setRtl: jest.fn() },
    controls: { DatePicker: FakeDatePicker, isDatePickerModal: true, SheetTextInput: TextInput },
  }
}

/** Returns a loaded shop store over `createFakeServices(options)`. */
export async function createLoadedShopStore(options) {
  const services = await createFakeServices(options)
  const shopStore = createShopStore(services)
  await shopStore.getState().loadDocument()
  return { services, shopStore }
}

/** Reads the committed document from a copy of `storage`, as the next launch would. */
export function readStoredDocument(storage) {
  return createDocumentStorage(createFakeStorage(new Map(storage.values))).loadDocument()
}
