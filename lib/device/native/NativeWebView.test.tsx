import { runInNewContext } from 'node:vm';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { NativeWebView } from './NativeWebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const url = 'https://fieldroom.test/canvas';

function renderWebView() {
  const ref = createRef();
  const window = { dispatchEvent: jest.fn(), ReactNativeWebView: { postMessage: jest.fn() } };
  function MessageEvent(_type, fields) {
    return fields;
  }
  const injectJavaScript = (script) => runInNewContext(script, { window, MessageEvent });
  render(<NativeWebView ref={ref} url={url} onLoad={() => {}} />, {
    createNodeMock: () => ({ injectJavaScript }),
  });
  fireEvent(screen.root, 'load');
  return { webView: ref.current, window };
}

it('delivers text that looks like code unchanged', () => {
  const { webView, window } = renderWebView();
  const data = `'"})); </script>\n\\`;

  webView.postMessage(data);

  expect(window.dispatchEvent).toHaveBeenCalledWith({ data });
});

it('forwards the messages of the page but not those of the app', () => {
  const { window } = renderWebView();

  window.onmessage({ source: null, data: 'from the app' });
  window.onmessage({ source: window, data: 'from the page' });

  expect(window.ReactNativeWebView.postMessage.mock.calls).toEqual([['from the page']]);
});

it('navigates to no other page', () => {
  renderWebView();

  const decisions = [url, `${url}/other`].map((target) =>
    screen.root.props.onShouldStartLoadWithRequest({ url: target }),
  );

  expect(decisions).toEqual([true, false]);
});
