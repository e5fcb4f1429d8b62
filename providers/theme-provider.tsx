import { createContext, useContext, type PropsWithChildren } from "react"
import { useColorScheme } from "react-native"
import palettes from "@/lib/colors.json"

type Palette = typeof palettes.light
export type ColorToken = keyof Palette

const PaletteContext = createContext<Palette>(palettes.light)

export function ThemeProvider({ children }: PropsWithChildren) {
  const palette = useColorScheme() === "dark" ? palettes.dark : palettes.light
  return <PaletteContext value={palette}>{children}</PaletteContext>
}

/** Returns the system theme's colors, for props that cannot take a `className`. */
export function useColors(): Palette {
  return useContext(PaletteContext)
}
