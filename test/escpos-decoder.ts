// Written from the ESC/POS command reference. It shares no code with the encoder.

const COMMANDS = [
  { name: "ESC @", prefix: [0x1b, 0x40], argumentCount: 0 },
  { name: "ESC E", prefix: [0x1b, 0x45], argumentCount: 1 },
  { name: "ESC d", prefix: [0x1b, 0x64], argumentCount: 1 },
  { name: "ESC t", prefix: [0x1b, 0x74], argumentCount: 1 },
  { name: "FS .", prefix: [0x1c, 0x2e], argumentCount: 0 },
  { name: "GS !", prefix: [0x1d, 0x21], argumentCount: 1 },
  { name: "GS V", prefix: [0x1d, 0x56], argumentCount: 1 },
  { name: "GS v 0", prefix: [0x1d, 0x76, 0x30], argumentCount: 5 },
  { name: "LF", prefix: [0x0a], argumentCount: 0 },
]

function createReader(bytes) {
  let offset = 0
  return {
    hasMore: () => offset < bytes.length,
    startsWith: (prefix) => prefix.every((byte, index) => bytes[offset + index] === byte),
    readBytes(length) {
      if (offset + length > bytes.length) {
        throw new Error(
          `Reading ${length} bytes at offset ${offset} exceeds length ${bytes.length}`,
        )
      }
      offset += length
      return [...bytes.subarray(offset - length, offset)]
    },
  }
}

function readCharacter(reader) {
  const [byte] = reader.readBytes(1)
  if (byte < 0x20 || byte > 0x7e) throw new Error(`Byte ${byte} is not ASCII or a known command`)
  return String.fromCharCode(byte)
}

function readBandRows(reader, [, widthLow, widthHigh, heightLow, heightHigh]) {
  return Array.from({ length: heightLow + 256 * heightHigh }, () =>
    reader
      .readBytes(widthLow + 256 * widthHigh)
      .map((byte) => byte.toString(2).padStart(8, "0"))
      .join(""),
  )
}

function readElements(reader) {
  const elements = []
  const style = { isBold: false, widthScale: 1 }
  let text = ""

  while (reader.hasMore()) {
    const command = COMMANDS.find(({ prefix }) => reader.startsWith(prefix))
    if (!command) {
      text += readCharacter(reader)
      continue
    }
    const { name, prefix, argumentCount } = command
    const values = reader.readBytes(prefix.length + argumentCount).slice(prefix.length)
    if (text !== "" && name !== "LF") throw new Error(`${name} interrupts the line "${text}"`)

    if (name === "LF") elements.push({ type: "line", text, ...style })
    else if (name === "GS v 0") elements.push({ type: "band", rows: readBandRows(reader, values) })
    else if (name === "ESC E") style.isBold = values[0] === 1
    else if (name === "GS !") style.widthScale = (values[0] >> 4) + 1
    else elements.push({ type: "command", text: [name, ...values].join(" ") })
    text = ""
  }
  if (text !== "") throw new Error(`The last line "${text}" has no LF`)
  return elements
}

/**
 * Returns what a printer makes of `bytes`. `elements` has the lines, image bands and commands in
 * order. A row of dots is a string in which "1" is black. Throws on malformed input.
 */
export function decodeEscPos(bytes) {
  const elements = readElements(createReader(bytes))
  const filterElements = (type) => elements.filter((element) => element.type === type)
  const lines = filterElements("line")
  const bands = filterElements("band")

  return {
    elements,
    lines,
    texts: lines.map((line) => line.text),
    maxColumnCount: Math.max(...lines.map((line) => line.text.length * line.widthScale)),
    bandHeights: bands.map((band) => band.rows.length),
    dotRows: bands.flatMap((band) => band.rows),
    commands: filterElements("command").map((command) => command.text),
  }
}
