const MAX_CHUNK_RECORD_COUNT = 100
const MAX_CHUNK_LENGTH = 250_000

export type StoredRecord = { id: string }

/** A run of consecutive records, stored as one JSON array in the blob `blobId`. */
export type Chunk = { blobId: number; records: readonly StoredRecord[] }

/** Queues `json` for writing under a new blob ID, and returns that ID. */
type AddBlob = (json: string) => number

/** Serializes at most MAX_CHUNK_RECORD_COUNT `records`, halving them until each part fits. */
function createChunksByLength(records: readonly StoredRecord[], addBlob: AddBlob): Chunk[] {
  const json = JSON.stringify(records)
  if (json.length <= MAX_CHUNK_LENGTH) return [{ blobId: addBlob(json), records }]
  if (records.length === 1) {
    throw new Error(`Chunk length ${json.length} exceeds MAX_CHUNK_LENGTH ${MAX_CHUNK_LENGTH}`)
  }
  const middleIndex = Math.ceil(records.length / 2)
  return [
    ...createChunksByLength(records.slice(0, middleIndex), addBlob),
    ...createChunksByLength(records.slice(middleIndex), addBlob),
  ]
}

function createChunks(records: readonly StoredRecord[], addBlob: AddBlob): Chunk[] {
  const chunks: Chunk[] = []
  for (let index = 0; index < records.length; index += MAX_CHUNK_RECORD_COUNT) {
    chunks.push(
      ...createChunksByLength(records.slice(index, index + MAX_CHUNK_RECORD_COUNT), addBlob),
    )
  }
  return chunks
}

function isChunkUnchanged(
  chunk: Chunk,
  records: readonly StoredRecord[],
  startIndex: number,
): boolean {
  // An indexed loop, because this visits every record on every save.
  const chunkRecords = chunk.records
  for (let offset = 0; offset < chunkRecords.length; offset += 1) {
    if (chunkRecords[offset] !== records[startIndex + offset]) return false
  }
  return true
}

/** Returns the index after the run of `records` from `startIndex` whose IDs are in `chunk`. */
function findChunkEndIndex(
  chunk: Chunk,
  records: readonly StoredRecord[],
  startIndex: number,
): number {
  const recordIds = new Set<string | undefined>(chunk.records.map((record) => record.id))
  let endIndex = startIndex
  while (recordIds.has(records[endIndex]?.id)) endIndex += 1
  return endIndex
}

/**
 * Splits `records` along the boundaries of `previousChunks`, so that an edit or a deletion
 * rewrites one chunk. A chunk whose records are the same by reference keeps its blob.
 */
export function updateChunks(
  previousChunks: readonly Chunk[],
  records: readonly StoredRecord[],
  addBlob: AddBlob,
): Chunk[] {
  const chunks: Chunk[] = []
  let startIndex = 0

  for (const chunk of previousChunks) {
    const isUnchanged = isChunkUnchanged(chunk, records, startIndex)
    const endIndex = isUnchanged
      ? startIndex + chunk.records.length
      : findChunkEndIndex(chunk, records, startIndex)

    // A last chunk that is not full is rewritten below, together with the appended records.
    const isOpenForAppend =
      chunk === previousChunks.at(-1) && chunk.records.length < MAX_CHUNK_RECORD_COUNT
    if (isOpenForAppend && endIndex < records.length) break

    if (isUnchanged) chunks.push(chunk)
    else chunks.push(...createChunks(records.slice(startIndex, endIndex), addBlob))
    startIndex = endIndex
  }

  return [...chunks, ...createChunks(records.slice(startIndex), addBlob)]
}
