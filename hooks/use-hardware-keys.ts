export interface HardwareKeyHandlers {
  onEnter?(): void;
  onDigit?(digit: number): void;
}

/** React Native reports no key presses outside a text field; the browser twin does. */
export function useHardwareKeys(_handlers: HardwareKeyHandlers): void {}
