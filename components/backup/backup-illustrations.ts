import type { IllustrationPaths } from "@/components/ui/illustration"

export const FOLDED_CLOTH_ILLUSTRATION: IllustrationPaths = {
  shapes: [
    "M46 100h86v26H46a13 13 0 0 1 0-26z",
    "M40 74h78a13 13 0 0 1 0 26H40z",
    "M58 48h64v26H58a13 13 0 0 1 0-26z",
  ],
  lines: "M132 113H96M40 87h34M122 61H94",
  stitches: "M88 113H48M82 87h36M86 61H58",
}

export const MENDED_BOOK_ILLUSTRATION: IllustrationPaths = {
  shapes: [
    "M52 28h62a6 6 0 0 1 6 6v40l-15 9-14-9-14 9-14-9-15 9V32a4 4 0 0 1 4-4z",
    "M48 95l15-9 14 9 14-9 14 9 15-9v48a6 6 0 0 1-6 6H52a4 4 0 0 1-4-4z",
  ],
  lines: "M41 44h14M41 62h14M41 108h14M41 126h14M68 48h38M68 122h28",
  stitches: "M70 68v35M84 68v35M98 68v35M112 68v35",
}
