import type { FileSystem, StreamOperations } from 'pyodide/pyodide.asm.mjs';

import type { ProcessState } from './system-hooks';

/** Above the major numbers that Emscripten assigns to its own devices. */
const DEVICE_MAJOR_NUMBER = 128;
/** The most that one `crypto.getRandomValues` call accepts. */
const MAX_RANDOM_BYTES = 65_536;

type Device = Partial<StreamOperations>;

/** Creates the character devices and opens descriptors 0 to 2 on them. */
export function installDevices(fileSystem: FileSystem, state: ProcessState): void {
  const encoder = new TextEncoder();
  const messageDecoder = new TextDecoder();

  const stdin: Device = {
    read(_stream, heap, offset, length) {
      if (state.unreadStdin.length === 0)
        state.unreadStdin = encoder.encode(state.hooks.readStdin());
      const bytes = state.unreadStdin.subarray(0, length);
      state.unreadStdin = state.unreadStdin.subarray(length);
      heap.set(bytes, offset);
      return bytes.length;
    },
  };

  const createOutputDevice = (name: 'stdout' | 'stderr'): Device => ({
    write(_stream, heap, offset, length) {
      const bytes = heap.subarray(offset, offset + length);
      const text = state.decoders[name].decode(bytes, { stream: true });
      if (text !== '') state.hooks.writeOutput(name, text);
      return length;
    },
  });

  const driver: Device = {
    write(_stream, heap, offset, length) {
      state.hooks.receiveDriverMessage(
        messageDecoder.decode(heap.subarray(offset, offset + length)),
      );
      return length;
    },
  };

  // Emscripten's random devices keep a private buffer, which would survive a reset.
  const random: Device = {
    read(_stream, heap, offset, length) {
      const bytes = crypto.getRandomValues(new Uint8Array(Math.min(length, MAX_RANDOM_BYTES)));
      heap.set(bytes, offset);
      return bytes.length;
    },
  };
  fileSystem.unlink('/dev/random');
  fileSystem.unlink('/dev/urandom');
  // Without a terminal device, getpass falls back to stdin.
  fileSystem.unlink('/dev/tty');

  const devices = {
    stdin,
    stdout: createOutputDevice('stdout'),
    stderr: createOutputDevice('stderr'),
    driver,
    random,
    urandom: random,
  };
  Object.entries(devices).forEach(([name, device], minorNumber) => {
    const deviceId = fileSystem.makedev(DEVICE_MAJOR_NUMBER, minorNumber);
    fileSystem.registerDevice(deviceId, {
      ...device,
      open(stream) {
        stream.seekable = false;
      },
    });
    fileSystem.mkdev(`/dev/${name}`, deviceId);
  });

  fileSystem.open('/dev/stdin', 'r');
  fileSystem.open('/dev/stdout', 'w');
  fileSystem.open('/dev/stderr', 'w');
}
