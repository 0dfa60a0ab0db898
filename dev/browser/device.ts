import type { AudioSession, Device, HardwareKeyboard } from '@/src/platform/device';
import { nativeDevice } from '@/src/platform/native/device';

/** Listens in the capture phase, because react-native-web stops key events at text fields and buttons. */
function addKeyEventListener(type: 'keydown' | 'keyup', listener: (event: KeyboardEvent) => void): () => void {
  window.addEventListener(type, listener, true);
  return () => window.removeEventListener(type, listener, true);
}

/** As on Android, only the listener that was added last runs. */
const backListeners = new Set<() => void>();
addKeyEventListener('keydown', (event) => event.code === 'Escape' && [...backListeners].at(-1)?.());

/** expo-haptics, expo-keep-awake and AppState work in a browser. Escape stands in for the back action. */
export const browserDevice: Device = {
  ...nativeDevice,
  interceptBackAction(listener) {
    backListeners.add(listener);
    return () => void backListeners.delete(listener);
  },
};

/** A browser has no audio session; hiding the page stands in for an interruption. */
export const browserAudioSession: AudioSession = {
  activatePlayback: () =>
    new Promise((resolve) => {
      // The autoplay policy lets a context start only after the first interaction.
      if (navigator.userActivation.hasBeenActive) return resolve();
      for (const type of ['pointerup', 'keydown'])
        window.addEventListener(type, () => resolve(), { once: true, capture: true });
    }),
  addInterruptionListener: (listener) =>
    nativeDevice.addForegroundListener((isForeground) => isForeground || listener()),
};

let isFocusFromKeyboard = false;
addKeyEventListener('keydown', ({ code }) => (isFocusFromKeyboard ||= code === 'Tab'));
window.addEventListener('pointerdown', () => (isFocusFromKeyboard = false), true);

export const browserKeyboard: HardwareKeyboard = {
  addKeyListener(listener) {
    let isKeyHandled = false;
    const removeListeners = [
      addKeyEventListener('keyup', (event) => listener(event.code, false)),
      addKeyEventListener('keydown', (event) => {
        const { target, code } = event;
        // Space activates a control that was focused with the keyboard.
        const isForTarget =
          target instanceof HTMLInputElement ||
          (code === 'Space' && isFocusFromKeyboard && target instanceof HTMLButtonElement);
        if (isForTarget || event.metaKey || event.ctrlKey || event.altKey) return;
        if (!event.repeat) isKeyHandled = listener(code, true);
        if (!isKeyHandled) return;
        event.preventDefault();
        event.stopPropagation();
      }),
    ];
    return () => removeListeners.forEach((removeListener) => removeListener());
  },
};
