import { act, fireEvent, render, screen, userEvent } from "@testing-library/react-native"
import { App } from "@/app/app"
import { createFakeServices, readStoredDocument } from "./fake-services"

/** Advances the fake timers by `durationMs` and lets promises and renders finish. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs))
}

/** Renders the whole app over `services`, or over `createFakeServices(serviceOptions)`. */
export async function renderApp({ services: givenServices, ...serviceOptions } = {}) {
  const services = givenServices ?? (await createFakeServices(serviceOptions))

  async function startApp() {
    render(<App services={services} />)
    await advanceTime()
  }

  await startApp()
  return {
    services,
    readDocument: () => readStoredDocument(services.storage),
    async restartApp() {
      screen.unmount()
      await startApp()
    },
  }
}

export async function pressElement(element) {
  await userEvent.press(element)
  await advanceTime()
}

export function pressByRole(role, name) {
  return pressElement(screen.getByRole(role, { name }))
}

export function pressButton(name) {
  return pressByRole("button", name)
}

/** Presses a button twice before the app has rendered the result of the first press. */
export async function doublePressButton(name) {
  const button = screen.getByRole("button", { name })
  await act(async () => {
    fireEvent.press(button)
    fireEvent.press(button)
  })
  await advanceTime()
}

export function openTab(name) {
  return pressByRole("tab", name)
}

/** Replaces the text of the input labelled `label`. */
export async function enterText(label, text) {
  await userEvent.paste(screen.getByLabelText(label), text)
  await advanceTime()
}

/** Chooses `date` in the open date picker. */
export async function pickDate(date) {
  fireEvent.changeText(screen.getByLabelText("Date picker"), date)
  await advanceTime()
}
