import { buildPickedFile } from "./files.fake"
import { advanceTime, pressButton } from "./render-app"

const TASK_DURATION_MS = 20

/** Presses a button, then runs the timers through which a backup task yields to the renderer. */
export async function pressAndFinishTask(name) {
  await pressButton(name)
  await advanceTime(TASK_DURATION_MS)
}

/** Presses Import backup and picks a file that holds `text`. */
export function pickBackupFile(services, text) {
  services.files.pickFile.mockResolvedValueOnce(buildPickedFile(text))
  return pressAndFinishTask("Import backup")
}
