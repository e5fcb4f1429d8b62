export const shell = {
  saveFailed: {
    title: "Could not save",
    message: "Keep Bakhiya open, free some space on this device and try again.",
  },
  restart: "Restart now",
  direction: {
    title: "Restart to finish",
    message:
      "Bakhiya needs to restart to lay its screens out from left to right. Your records are saved.",
    later: "Later",
  },
  crash: {
    title: "Something went wrong",
    message: "Your saved orders are safe. Restart Bakhiya to carry on.",
  },
}
