import type { MeasurementTemplate } from "../schema"

// IDs are stored in measurement sets and backups, so they never change.
const BUILT_IN_TEMPLATES = [
  {
    id: "mens-shalwar-kameez",
    name: "Shalwar kameez",
    labels: [
      "Kameez length",
      "Shoulder",
      "Sleeve",
      "Neck",
      "Chest",
      "Waist",
      "Hem",
      "Shalwar length",
      "Ankle opening",
      "Cuff",
      "Armhole",
      "Rise",
    ],
  },
  {
    id: "ladies-suit",
    name: "Ladies' suit",
    labels: [
      "Kameez length",
      "Shoulder",
      "Sleeve",
      "Chest",
      "Waist",
      "Hip",
      "Daman",
      "Side slit",
      "Armhole",
      "Sleeve opening",
      "Neck depth",
      "Shalwar length",
      "Rise",
      "Ankle opening",
    ],
  },
  {
    id: "kurta",
    name: "Kurta",
    labels: [
      "Length",
      "Shoulder",
      "Sleeve",
      "Neck",
      "Chest",
      "Waist",
      "Hem",
      "Sleeve opening",
      "Pajama length",
      "Ankle opening",
    ],
  },
  {
    id: "shirt",
    name: "Shirt",
    labels: ["Length", "Shoulder", "Sleeve", "Collar", "Chest", "Waist", "Hip", "Cuff"],
  },
  {
    id: "trousers",
    name: "Trousers",
    labels: ["Length", "Waist", "Hip", "Thigh", "Knee", "Ankle opening", "Rise", "Inseam"],
  },
  {
    id: "waistcoat",
    name: "Waistcoat",
    labels: ["Length", "Shoulder", "Neck", "Chest", "Waist", "Hip"],
  },
  {
    id: "coat-or-sherwani",
    name: "Coat or sherwani",
    labels: ["Length", "Shoulder", "Sleeve", "Neck", "Chest", "Waist", "Hip", "Cross back"],
  },
]

/** Returns the built-in templates with their original fields. */
export function createBuiltInTemplates(createdAt: string): MeasurementTemplate[] {
  return BUILT_IN_TEMPLATES.map(({ id, name, labels }) => ({
    id,
    name,
    builtIn: true,
    fields: labels.map((label, order) => ({
      id: `${id}.${label.toLowerCase().replaceAll(" ", "-")}`,
      label,
      unit: "in",
      order,
    })),
    createdAt,
  }))
}
