import { dismissTopOverlay } from '@/components/ui/overlay'
import type { FakeDevice } from '@/dev/fakes'
import { setSettingsOpen, systemInterfaceStore } from '@/dev/simulator/permissions'

/** react-native-web presses only buttons with Space. */
const SPACE_ACTIVATED_SELECTOR = '[role=switch], [role=radio], [role=tab]'

/** Adds the keyboard conventions of a browser, which the phone app has no need of. */
export function setUpKeyboard(device: FakeDevice): void {
  document.addEventListener('keydown', (event) => {
    const { key, target } = event
    if (key === 'Escape') dismissDialog(device)
    if (key === ' ' && target instanceof HTMLElement && target.matches(SPACE_ACTIVATED_SELECTOR)) {
      event.preventDefault()
      if (!event.repeat) target.click()
    }
  })
  observeDialogs()
}

function dismissDialog(device: FakeDevice): void {
  const { prompt, isSettingsOpen } = systemInterfaceStore.getState()
  if (isSettingsOpen) setSettingsOpen(device, false)
  else if (!prompt && device.system.store.getState().isForeground) dismissTopOverlay()
}

function observeDialogs(): void {
  const releaseFunctions = new Map<HTMLElement, () => void>()
  new MutationObserver(() => {
    for (const [dialog, releaseFocus] of releaseFunctions) {
      if (dialog.isConnected) continue
      releaseFunctions.delete(dialog)
      releaseFocus()
    }
    for (const dialog of document.querySelectorAll<HTMLElement>('[aria-modal=true]')) {
      if (!releaseFunctions.has(dialog)) releaseFunctions.set(dialog, captureFocus(dialog))
    }
  }).observe(document.body, { childList: true, subtree: true })
}

/** Focuses `dialog` and makes what it covers inert. The control panel stays reachable. */
function captureFocus(dialog: HTMLElement): () => void {
  const { activeElement } = document
  const coveredElements = Array.from(dialog.parentElement?.children ?? []).filter(
    (element) => element !== dialog && !element.hasAttribute('inert')
  )
  for (const element of coveredElements) element.setAttribute('inert', '')
  dialog.tabIndex = -1
  dialog.style.outline = 'none'
  dialog.focus({ preventScroll: true })
  return () => {
    for (const element of coveredElements) element.removeAttribute('inert')
    if (activeElement instanceof HTMLElement && document.activeElement === document.body) {
      activeElement.focus({ preventScroll: true })
    }
  }
}
