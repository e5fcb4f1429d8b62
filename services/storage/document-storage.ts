import * as v from "valibot"
import {
  COLLECTION_NAMES,
  profileSchema,
  shopDocumentSchema,
  type CollectionName,
  type ShopDocument,
} from "@/lib/schema"
import { updateChunks, type Chunk, type StoredRecord } from "./chunks"
import type { KeyValueStorage } from "./key-value-storage"

// The document is stored as immutable JSON blobs. The head key holds the ID of the root blob,
// which lists the others. Writing the head key commits a save. See docs/data.md.

const HEAD_KEY = "bakhiya:head"
const BLOB_KEY_PREFIX = "bakhiya:blob:"
// Bounds the JSON text held in memory during a load.
const READ_BATCH_SIZE = 16

/** The document, with blob IDs in place of the profile and of each collection. */
const rootSchema = v.object({
  ...shopDocumentSchema.entries,
  ...v.entriesFromList(COLLECTION_NAMES, v.array(v.number())),
  profile: v.number(),
})

type Root = v.InferOutput<typeof rootSchema>

// `shopName` is empty during onboarding.
const storedProfileSchema = v.object({ ...profileSchema.entries, shopName: v.string() })

/** A stored document, with the blobs that the next save can reuse. */
type Commit = { document: ShopDocument; root: Root; chunks: Record<CollectionName, Chunk[]> }

export type DocumentStorage = {
  /** Resolves with null if no document was ever saved. Rejects, writing nothing, if it is unreadable. */
  loadDocument(): Promise<ShopDocument | null>
  /** Replaces the stored document atomically. Calls must not overlap. */
  saveDocument(document: ShopDocument): Promise<void>
}

function toBlobKey(blobId: number): string {
  return BLOB_KEY_PREFIX + blobId
}

function parseBlob(key: string, json: string | null | undefined): unknown {
  if (!json) throw new Error(`Storage key ${key} is missing`)
  return JSON.parse(json)
}

function mapCollections<Value>(
  getValue: (name: CollectionName) => Value,
): Record<CollectionName, Value> {
  const entries = COLLECTION_NAMES.map((name) => [name, getValue(name)])
  return Object.fromEntries(entries) as Record<CollectionName, Value>
}

export function createDocumentStorage(storage: KeyValueStorage): DocumentStorage {
  let lastCommit: Commit | undefined
  let lastBlobId = 0

  async function listBlobIds(): Promise<number[]> {
    const keys = await storage.getAllKeys()
    return keys
      .filter((key) => key.startsWith(BLOB_KEY_PREFIX))
      .map((key) => Number(key.slice(BLOB_KEY_PREFIX.length)))
  }

  async function readBlob(blobId: number): Promise<unknown> {
    const key = toBlobKey(blobId)
    return parseBlob(key, await storage.getItem(key))
  }

  async function readChunks(blobIds: number[]): Promise<Chunk[]> {
    const chunks: Chunk[] = []
    for (let index = 0; index < blobIds.length; index += READ_BATCH_SIZE) {
      const batchIds = blobIds.slice(index, index + READ_BATCH_SIZE)
      const jsonByKey = new Map(await storage.multiGet(batchIds.map(toBlobKey)))
      for (const blobId of batchIds) {
        const key = toBlobKey(blobId)
        const records = parseBlob(key, jsonByKey.get(key))
        if (!Array.isArray(records)) throw new Error(`Storage key ${key} does not hold an array`)
        chunks.push({ blobId, records })
      }
    }
    return chunks
  }

  async function removeUnreferencedBlobs(rootId: number, root: Root): Promise<void> {
    const referencedIds = new Set([
      rootId,
      root.profile,
      ...COLLECTION_NAMES.flatMap((name) => root[name]),
    ])
    try {
      const unreferencedIds = (await listBlobIds()).filter((blobId) => !referencedIds.has(blobId))
      if (unreferencedIds.length > 0) await storage.multiRemove(unreferencedIds.map(toBlobKey))
    } catch {
      // The committed document is intact, and the next save or load repeats the removal.
    }
  }

  async function loadDocument(): Promise<ShopDocument | null> {
    const head = await storage.getItem(HEAD_KEY)
    if (head === null) return null

    const rootId = Number(head)
    const root = v.parse(rootSchema, await readBlob(rootId))
    const profile = v.parse(storedProfileSchema, await readBlob(root.profile))
    const chunks = mapCollections<Chunk[]>(() => [])
    for (const name of COLLECTION_NAMES) chunks[name] = await readChunks(root[name])

    // Records were validated when they entered the document. Repeating that takes seconds.
    const collections = mapCollections<StoredRecord[]>((name) =>
      chunks[name].flatMap((chunk) => chunk.records),
    )
    const document = { ...root, ...(collections as Pick<ShopDocument, CollectionName>), profile }

    lastCommit = { document, root, chunks }
    await removeUnreferencedBlobs(rootId, root)
    return document
  }

  async function saveDocument(document: ShopDocument): Promise<void> {
    // A blob ID is never reused, because a head write that reported an error may have committed.
    if (lastBlobId === 0) lastBlobId = Math.max(0, ...(await listBlobIds()))

    const newEntries: [string, string][] = []
    function addBlob(json: string): number {
      lastBlobId += 1
      newEntries.push([toBlobKey(lastBlobId), json])
      return lastBlobId
    }

    const chunks = mapCollections((name) =>
      lastCommit?.document[name] === document[name]
        ? lastCommit.chunks[name]
        : updateChunks(lastCommit?.chunks[name] ?? [], document[name], addBlob),
    )
    const profileId =
      lastCommit?.document.profile === document.profile
        ? lastCommit.root.profile
        : addBlob(JSON.stringify(document.profile))
    const root: Root = {
      ...document,
      ...mapCollections((name) => chunks[name].map((chunk) => chunk.blobId)),
      profile: profileId,
    }
    const rootId = addBlob(JSON.stringify(root))

    await storage.multiSet(newEntries)
    await storage.setItem(HEAD_KEY, String(rootId))

    lastCommit = { document, root, chunks }
    await removeUnreferencedBlobs(rootId, root)
  }

  return { loadDocument, saveDocument }
}
