import type { IllustrationPaths } from "@/components/ui/illustration"

/** A customer in a kameez with a stitched placket and pocket. */
export const CUSTOMER_ILLUSTRATION: IllustrationPaths = {
  shapes: [
    "M38 134v-8c0-20 14-30 33-35h26c19 5 33 15 33 35v8c-28 8-64 8-92 0z",
    "M72 82h24l1 9c-7 8-19 8-26 0z",
    "M84 32c-14 0-22 10-22 25s9 29 22 29 22-14 22-29-8-25-22-25z",
  ],
  lines: "M63 53c12 0 22-3 28-9 3 6 8 9 14 10M84 97v28",
  stitches: "M97 110h15v15H97zM55 112v20",
}
