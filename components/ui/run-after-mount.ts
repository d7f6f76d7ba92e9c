import { Platform } from 'react-native';

/**
 * Runs `sendCommand` once the native views reflect the current commit, and returns a cancel
 * function. Android runs a frame's view commands before its mount items, so it waits out a frame.
 */
export function runAfterMount(sendCommand: () => void): (() => void) | undefined {
  if (Platform.OS !== 'android') {
    sendCommand();
    return undefined;
  }
  let frameId = requestAnimationFrame(() => {
    frameId = requestAnimationFrame(sendCommand);
  });
  return () => cancelAnimationFrame(frameId);
}
