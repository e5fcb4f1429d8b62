import path from "node:path"
import { expect } from "@playwright/test"
import axe from "axe-core"
import { test } from "./fixtures"

const OUTPUT_DIRECTORY = path.join(__dirname, "screenshots")
const ANIMATION_SETTLE_MS = 600

async function findSeriousViolations(page) {
  await page.evaluate(axe.source)
  const { violations } = await page.evaluate(() =>
    window.axe.run("#root", { resultTypes: ["violations"] }),
  )
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`))
}

/**
 * Defines a test that opens the preview with `parameters`, runs `navigate`, writes
 * `<name>.<variant>.png` and checks the page with axe-core. `name` is `SCREEN.STATE`.
 */
export function defineScreenshot(name, parameters, navigate) {
  test(name, async ({ app, page }, { project }) => {
    await app.openApp(parameters)
    await navigate?.(app)
    await page.waitForTimeout(ANIMATION_SETTLE_MS)

    const variant = project.name.replace("screens-", "")
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${variant}.png`) })

    expect(await findSeriousViolations(page)).toEqual([])
  })
}
