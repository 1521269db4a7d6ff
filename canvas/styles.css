@font-face {
  font-family: Pretendard;
  src: url('pretendard-std/dist/web/static/woff2/PretendardStd-SemiBold.woff2');
}

body {
  position: fixed;
  inset: 0;
  margin: 0;
  overflow: hidden;
  background: #2c2c2e radial-gradient(#4a4a4d 1px, transparent 1.5px) 0 0 / 24px 24px;
  font-family: Pretendard, sans-serif;
  touch-action: none;
  user-select: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
}

.cursor {
  position: absolute;
  top: 0;
  left: 0;
  max-width: 120px;
  padding: 4px 8px;
  overflow: hidden;
  border-radius: 0 12px 12px;
  background: #ffffff;
  color: #1e1e1e;
  font-size: 11px;
  text-overflow: ellipsis;
  white-space: nowrap;
  pointer-events: none;
}

.cursor.drawing {
  background: var(--ink-color);
}
