export const unsavedChanges = {
  title: "Discard your changes?",
  message: "What you entered here has not been saved.",
  discard: "Discard",
  keepEditing: "Keep editing",
}
