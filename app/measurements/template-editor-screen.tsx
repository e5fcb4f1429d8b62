// SCAFFOLD
export function TemplateEditorScreen() {
  return null
}
