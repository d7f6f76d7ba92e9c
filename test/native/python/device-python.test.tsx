import { act, render, screen, waitFor } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { createDevicePython } from '@/services/python/device-python';

const mockPostMessage = jest.fn();

jest.mock('react-native-webview', () => {
  const { Component } = jest.requireActual('react');
  class MockWebView extends Component {
    postMessage = mockPostMessage;
    render = () => null;
  }
  return { WebView: MockWebView };
});
jest.mock('@/services/python/runtime-assets', () => ({ RUNTIME_PAGE_HTML: '<p>runtime</p>' }));
jest.mock('@/services/python/read-device-asset', () => ({ readDeviceAsset: async () => 'AAAA' }));

let runner;

const getWebView = () => screen.UNSAFE_queryByType(WebView);
const emitMessage = (message) =>
  act(() => getWebView().props.onMessage({ nativeEvent: { data: JSON.stringify(message) } }));

beforeEach(() => {
  jest.useFakeTimers();
  mockPostMessage.mockClear();
  const { pythonRunner, PythonHost } = createDevicePython();
  runner = pythonRunner;
  render(<PythonHost />);
});

afterEach(() => jest.useRealTimers());

it('mounts no WebView before start()', () => {
  expect(getWebView()).toBeNull();
});

describe('after start()', () => {
  beforeEach(() => {
    act(() => void runner.start());
  });

  it('loads inline HTML without a base URL', () => {
    expect(getWebView().props.source).toEqual({ html: '<p>runtime</p>' });
  });

  it('hides the WebView from screen readers', () => {
    expect(screen.toJSON().props).toMatchObject({
      accessibilityElementsHidden: true,
      importantForAccessibility: 'no-hide-descendants',
    });
  });

  it('requests the mobile user agent, also on an iPad', () => {
    expect(getWebView().props.contentMode).toBe('mobile');
  });

  it('leaves the status bar to the app', () => {
    expect(getWebView().props.autoManageStatusBarEnabled).toBe(false);
  });

  it('hands no URL to the system browser', () => {
    expect(getWebView().props.originWhitelist).toEqual(['*']);
  });

  it.each([
    ['about:blank', true],
    ['https://example.invalid/', false],
    ['file:///data/page.html', false],
  ])('answers a navigation to %s with %s', (url, isAllowed) => {
    expect(getWebView().props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
  });

  it('posts the first asset once the page has loaded', async () => {
    emitMessage({ type: 'pageLoaded' });
    await waitFor(() =>
      expect(mockPostMessage).toHaveBeenCalledWith(
        '{"type":"assetChunk","name":"worker","base64":"AAAA","isLast":true}',
      ),
    );
  });

  it.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
    'mounts a new WebView on %s',
    (eventName) => {
      emitMessage({ type: 'ready' });
      const firstInstance = getWebView().instance;
      act(() => getWebView().props[eventName]());
      expect(runner.getState()).toBe('starting');
      expect(getWebView().instance === firstInstance).toBe(false);
    },
  );

  it('unmounts the WebView when the page fails to load', () => {
    act(() => getWebView().props.onError());
    expect([runner.getState(), getWebView()]).toEqual(['failed', null]);
  });
});
