/** A custom template with the fields Chest and Shoulder. */
export function buildTemplate(overrides = {}) {
  return {
    id: "frock",
    name: "Frock",
    builtIn: false,
    fields: [
      { id: "chest", label: "Chest", unit: "in", order: 0 },
      { id: "shoulder", label: "Shoulder", unit: "in", order: 1 },
    ],
    createdAt: "2027-01-02T06:00:00.000Z",
    ...overrides,
  }
}

/** A value of the Chest field of `buildTemplate()`. */
export function buildMeasurementValue(overrides = {}) {
  return { fieldId: "chest", label: "Chest", unit: "in", value: 40, ...overrides }
}

/** A draft of `buildTemplate()`. */
export function buildDraft({ chestText = "", shoulderText = "", ...overrides } = {}) {
  return {
    id: "new-set",
    templateId: "frock",
    templateName: "Frock",
    fields: [
      { fieldId: "chest", label: "Chest", unit: "in", text: chestText },
      { fieldId: "shoulder", label: "Shoulder", unit: "in", text: shoulderText },
    ],
    notes: "",
    ...overrides,
  }
}
