// Fails if a bundle from `npm run export:native` contains development or test code.
const assert = require("node:assert/strict")
const { readFileSync } = require("node:fs")

const NON_PRODUCTION_SOURCE = /^\/?(dev|test|e2e|bench)\/|\.test\.tsx?$/

/** @param {string} relativePath */
function readExportedJson(relativePath) {
  return JSON.parse(readFileSync(`dist/${relativePath}`, "utf8"))
}

const { fileMetadata } = readExportedJson("metadata.json")

for (const platform of ["android", "ios"]) {
  /** @type {{ sources: string[] }} */
  const { sources } = readExportedJson(`${fileMetadata[platform].bundle}.map`)
  assert.ok(sources.includes("/index.ts"), `The ${platform} source map does not list /index.ts`)
  assert.deepEqual(
    sources.filter((source) => NON_PRODUCTION_SOURCE.test(source)),
    [],
  )
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`)
}
