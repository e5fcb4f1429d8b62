import type { ColorToken } from "@/providers/theme-provider"

/** Pairs of a tinted background and the text color that meets WCAG AA on it. */
export const TONES = {
  primary: { backgroundClass: "bg-primary-soft", color: "primary" },
  warning: { backgroundClass: "bg-warning-soft", color: "warning" },
  info: { backgroundClass: "bg-info-soft", color: "info" },
  success: { backgroundClass: "bg-success-soft", color: "success" },
  danger: { backgroundClass: "bg-danger-soft", color: "danger" },
  neutral: { backgroundClass: "bg-surface-muted", color: "foreground-muted" },
  accent: { backgroundClass: "bg-accent", color: "accent-foreground" },
  selected: { backgroundClass: "bg-primary", color: "primary-foreground" },
} satisfies Record<string, { backgroundClass: string; color: ColorToken }>

export type Tone = keyof typeof TONES
