export const DEMO = { scenario: "demo" }

export const FRESH_INSTALL = { scenario: "empty-storage" }
