/** React Native for Web reads the window's size from `visualViewport`; report the phone frame's. */
if (window.visualViewport) {
  Object.defineProperties(window.visualViewport, {
    width: { get: () => document.body.clientWidth },
    height: { get: () => document.body.clientHeight },
  });
}
