import type { IllustrationPaths } from "@/components/ui/illustration"

export const PRINTER_ILLUSTRATION: IllustrationPaths = {
  shapes: [
    "M48 80h72a14 14 0 0 1 14 14v30a10 10 0 0 1-10 10H44a10 10 0 0 1-10-10V94a14 14 0 0 1 14-14z",
    "M57 98V30l9 6 9-6 9 6 9-6 9 6 9-6v68z",
  ],
  lines: "M48 98h72M69 52h30M69 64h18M50 117h1M60 117h1M104 117h14",
  stitches: "M68 81h34",
}
