import { findStartFailureCause } from '@/domain/start-failure';
import {
  createAndroidUserAgent,
  IPAD_USER_AGENT,
  IPHONE_USER_AGENT,
} from '@/test/fixtures/user-agents';

it.each([
  ['lockdown_mode', 'an iPhone without WebAssembly', IPHONE_USER_AGENT, false],
  ['lockdown_mode', 'an iPad without WebAssembly', IPAD_USER_AGENT, false],
  [null, 'an iPhone with WebAssembly', IPHONE_USER_AGENT, true],
  ['outdated_web_view', 'WebView 111', createAndroidUserAgent(111), true],
  ['outdated_web_view', 'WebView 51 without WebAssembly', createAndroidUserAgent(51), false],
  [null, 'WebView 112', createAndroidUserAgent(112), true],
  [null, 'WebView 140 without WebAssembly', createAndroidUserAgent(140), false],
])('returns %s for %s', (expectedCause, _description, userAgent, hasWebAssembly) => {
  expect(findStartFailureCause({ userAgent, hasWebAssembly })).toBe(expectedCause);
});
