import { readFileSync } from "node:fs"
import path from "node:path"
import packageJson from "@/package.json"
import { normalizeSingleLineText } from "../text"
import fontLicenses from "./font-licenses.json"

const [openFontLicense, mitLicense] = fontLicenses
const FONT_PACKAGES = Object.keys(packageJson.dependencies).filter((packageName) =>
  packageName.startsWith("@expo-google-fonts/"),
)

function readPackageFile(packageName, fileName) {
  return readFileSync(path.join(__dirname, "../../node_modules", packageName, fileName), "utf8")
}

describe.each(FONT_PACKAGES)("%s", (packageName) => {
  const licenseText = readPackageFile(packageName, "LICENSE_FONT")

  it("has its copyright line listed", () => {
    const [copyright] = licenseText.split(/\r?\n/)

    expect(openFontLicense.fonts.map((font) => font.copyright)).toContain(copyright)
  })

  it("has the license text that the app shows", () => {
    expect(normalizeSingleLineText(licenseText)).toContain(openFontLicense.paragraphs.join(" "))
  })
})

describe("@expo/vector-icons", () => {
  it("has the license text that the app shows", () => {
    const licenseText = readPackageFile("@expo/vector-icons", "LICENSE")

    expect(normalizeSingleLineText(licenseText)).toContain(mitLicense.paragraphs.join(" "))
  })
})
