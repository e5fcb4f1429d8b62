import type { IllustrationPaths } from "@/components/ui/illustration"

export const KURTA_ILLUSTRATION: IllustrationPaths = {
  shapes: ["M72 36L50 45 31 96l16 6 11-29-4 72c18 6 42 6 60 0l-4-72 11 29 16-6-19-51-22-9z"],
  lines: "M72 36c4 11 20 11 24 0M84 44v42M84 36v-7c8-3 7-13 0-13-4 0-6 3-6 6",
  stitches: "M63 135c13 4 29 4 43 0M92 64h11v13H92z",
}

export const ORDER_BOOK_ILLUSTRATION: IllustrationPaths = {
  shapes: ["M52 32h62a6 6 0 0 1 6 6v92a6 6 0 0 1-6 6H52a4 4 0 0 1-4-4V36a4 4 0 0 1 4-4z"],
  lines: "M41 52h14M41 73h14M41 95h14M41 116h14M68 56l4 4 7-8M88 57h19M68 80l4 4 7-8M88 81h19",
  stitches: "M68 104h40M68 118h28",
}
