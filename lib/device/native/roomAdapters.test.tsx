import { runInNewContext } from 'node:vm';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { NativeModules, View } from 'react-native';
import PagerView from 'react-native-pager-view';

import { NativePager } from './NativePager';
import { NativeWebView } from './NativeWebView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

describe('nativeWebRtc', () => {
  const track = { id: 'track', kind: 'audio', enabled: true };
  const nativeModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getUserMedia: (_constraints, onSuccess) => onSuccess('stream', [track]),
    mediaStreamRelease: jest.fn(),
    mediaStreamRemoveTrack: jest.fn(),
    mediaStreamTrackRelease: jest.fn(),
  };
  NativeModules.WebRTCModule = nativeModule;
  jest.spyOn(require('react-native-webrtc').permissions, 'request').mockResolvedValue(true);
  const { nativeWebRtc } = require('./webrtc');

  it('frees the native track on release', async () => {
    const { release } = await nativeWebRtc.getUserMedia({ audio: true });

    release();

    expect(nativeModule.mediaStreamTrackRelease).toHaveBeenCalledWith('track');
  });

  it('renders a stream by its native tag', async () => {
    const { media } = await nativeWebRtc.getUserMedia({ audio: true });

    render(<nativeWebRtc.LiveVideo media={media} fit="cover" isMirrored />);

    expect(screen.root.props).toMatchObject({
      streamURL: 'stream',
      objectFit: 'cover',
      mirror: true,
    });
  });
});

describe('NativeWebView', () => {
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
});

describe('NativePager', () => {
  it('moves to a selected page, but not to one that a swipe already shows', () => {
    const setPage = jest.fn();
    const buildPager = (pageIndex) => (
      <NativePager pageIndex={pageIndex} isSwipeEnabled onPageChange={() => {}}>
        {[0, 1, 2].map((key) => (
          <View key={key} />
        ))}
      </NativePager>
    );
    render(buildPager(0));
    const pager = screen.UNSAFE_getByType(PagerView);
    pager.instance.setPageWithoutAnimation = setPage;

    pager.props.onPageSelected({ nativeEvent: { position: 1 } });
    screen.rerender(buildPager(1));
    screen.rerender(buildPager(2));

    expect(setPage.mock.calls).toEqual([[2]]);
  });
});
