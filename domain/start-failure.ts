import { MIN_CHROME_VERSION } from '@/constants/limits';
import type { PageEnvironment } from '@/types/python';

export type StartFailureCause = 'lockdown_mode' | 'outdated_web_view';

/** Why Python failed to start in `environment`, or null when that holds no evidence of a cause. */
export function findStartFailureCause({
  userAgent,
  hasWebAssembly,
}: PageEnvironment): StartFailureCause | null {
  // Every supported iOS version has WebAssembly, unless Lockdown Mode removes it.
  if (/iPhone|iPad/.test(userAgent) && !hasWebAssembly) return 'lockdown_mode';
  const webViewVersion = /Android.* Chrome\/(\d+)/.exec(userAgent)?.[1];
  if (webViewVersion && Number(webViewVersion) < MIN_CHROME_VERSION) return 'outdated_web_view';
  return null;
}
