/* eslint-disable @typescript-eslint/no-require-imports -- `getComponent` must be synchronous. */
// Metro evaluates a module on its first `require`, so Home does not wait for these.

export function loadDeferredScreens(): typeof import('./deferred-screens') {
  return require('./deferred-screens');
}

export function loadOnboarding(): typeof import('@/components/onboarding/onboarding-screen') {
  return require('@/components/onboarding/onboarding-screen');
}
