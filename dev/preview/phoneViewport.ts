/** React Native for Web reads the window's size from `visualViewport`; report the phone frame's. */
if (window.visualViewport) {
  Object.defineProperties(window.visualViewport, {
    width: { get: () => document.body.clientWidth },
    height: { get: () => document.body.clientHeight },
  });
}

// A browser scrolls a focused field into view, which displaces a sheet that is still sliding in.
const { focus } = HTMLElement.prototype;
HTMLElement.prototype.focus = function focusWithoutScrolling(options) {
  focus.call(this, { ...options, preventScroll: true });
};
