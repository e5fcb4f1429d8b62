import { en } from "./en"
import { ur } from "./ur"

function listEntries(node, path = "") {
  if (typeof node === "string") return [[path, node]]
  return Object.entries(node).flatMap(([key, child]) => listEntries(child, `${path}.${key}`))
}

function getPlaceholdersByKey(translations) {
  return Object.fromEntries(
    listEntries(translations).map(([key, text]) => [key, new Set(text.match(/{{.+?}}/g))]),
  )
}

it("has the same keys and placeholders in both languages", () => {
  expect(getPlaceholdersByKey(ur)).toEqual(getPlaceholdersByKey(en))
})

it("uses only Western digits in Urdu", () => {
  expect(listEntries(ur).filter(([, text]) => /[\u0660-\u0669\u06F0-\u06F9]/.test(text))).toEqual(
    [],
  )
})
