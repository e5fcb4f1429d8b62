import { createTaskQueue } from "@/lib/async"
import type { ShopDocument } from "@/lib/schema"
import { createDocumentStorage } from "@/services/storage/document-storage"
import type { KeyValueStorage } from "@/services/storage/key-value-storage"

export type DocumentState = {
  document: ShopDocument
  /** Nothing is saved unless this is `ready`, so empty defaults never overwrite stored records. */
  loadStatus: "loading" | "ready" | "failed"
  /** True while `document` has changes that could not be stored. */
  hasSaveFailed: boolean
}

export type PersistenceActions = {
  loadDocument: () => Promise<void>
  /** Saves the newest document if it is unsaved. Resolves with true once it is stored. */
  flushDocument: () => Promise<boolean>
  /**
   * Saves `createDocument(currentDocument)` and only then makes it current. Resolves with false,
   * changing nothing, if the save fails.
   */
  replaceDocument: (
    createDocument: (currentDocument: ShopDocument) => ShopDocument,
  ) => Promise<boolean>
}

type DocumentStore = {
  getState: () => DocumentState
  setState: (state: Partial<DocumentState>) => void
  subscribe: (listener: (state: DocumentState, previousState: DocumentState) => void) => void
}

/** Subscribes to `store` to save every change of its document, one save at a time. */
export function createPersistenceActions(
  store: DocumentStore,
  storage: KeyValueStorage,
): PersistenceActions {
  const documentStorage = createDocumentStorage(storage)
  let savedDocument: ShopDocument | null = null
  const enqueueTask = createTaskQueue()

  async function writeDocument(document: ShopDocument): Promise<boolean> {
    try {
      await documentStorage.saveDocument(document)
      savedDocument = document
      return true
    } catch {
      // A save that reported an error may still have committed, so the stored state is unknown.
      savedDocument = null
      return false
    }
  }

  async function saveCurrentDocument(): Promise<boolean> {
    const { document, loadStatus } = store.getState()
    if (loadStatus !== "ready") return false
    if (document === savedDocument) return true
    const isSaved = await writeDocument(document)
    store.setState({ hasSaveFailed: !isSaved })
    return isSaved
  }

  async function loadStoredDocument(): Promise<void> {
    if (store.getState().loadStatus === "ready") return
    try {
      savedDocument = (await documentStorage.loadDocument()) ?? store.getState().document
      store.setState({ document: savedDocument, loadStatus: "ready" })
    } catch {
      store.setState({ loadStatus: "failed" })
    }
  }

  async function saveReplacement(document: ShopDocument): Promise<boolean> {
    const isSaved = await writeDocument(document)
    if (isSaved) store.setState({ document, loadStatus: "ready", hasSaveFailed: false })
    else await saveCurrentDocument()
    return isSaved
  }

  store.subscribe((state, previousState) => {
    if (state.document !== previousState.document) void enqueueTask(saveCurrentDocument)
  })

  return {
    loadDocument: () => enqueueTask(loadStoredDocument),
    flushDocument: () => enqueueTask(saveCurrentDocument),
    replaceDocument: (createDocument) =>
      enqueueTask(() => saveReplacement(createDocument(store.getState().document))),
  }
}
