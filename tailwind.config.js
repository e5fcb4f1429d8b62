const colors = require("./lib/colors.json")

/** @param {Record<string, string>} palette */
function createColorVariables(palette) {
  return Object.fromEntries(
    Object.entries(palette).map(([token, hex]) => [`--color-${token}`, hex]),
  )
}

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: { relative: true, files: ["./app/**/*.tsx", "./components/**/*.{ts,tsx}"] },
  presets: [require("nativewind/preset")],
  // NativeWind throws in a browser with "media". The variables below follow the system theme.
  darkMode: "class",
  theme: {
    colors: {
      transparent: "transparent",
      ...Object.fromEntries(
        Object.keys(colors.light).map((token) => [token, `var(--color-${token})`]),
      ),
    },
    extend: {
      borderRadius: { input: "12px", button: "14px", card: "16px", hero: "20px", sheet: "24px" },
      maxWidth: { form: "560px", content: "720px" },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ":root": createColorVariables(colors.light),
        "@media (prefers-color-scheme: dark)": { ":root": createColorVariables(colors.dark) },
      }),
  ],
}
