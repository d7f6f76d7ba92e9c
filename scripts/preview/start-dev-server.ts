// One Metro server for the phone's development build and the browser preview.
import { runExpo } from '@/scripts/run-expo';

// Headless mode skips React Native DevTools, which cannot start as root or without a terminal.
const isHeadless = !process.stdout.isTTY || process.getuid?.() === 0;

runExpo(['start', '--dev-client', ...process.argv.slice(2)], {
  env: { EXPO_PUBLIC_FOLDER: 'dev/public', EXPO_UNSTABLE_HEADLESS: isHeadless ? '1' : '0' },
});
