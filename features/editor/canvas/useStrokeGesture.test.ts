import { act, renderHook } from '@testing-library/react-native';
import { useSharedValue } from 'react-native-reanimated';

import { NO_ZOOM } from '@/lib/zoom';

import { useEditor } from '../useEditor';
import { useStrokeGesture } from './useStrokeGesture';

const SOURCE = { sourceSize: { width: 4000, height: 3000 } };

async function runGestureEvents(sendEvents) {
  await act(async () => {
    sendEvents();
    await jest.advanceTimersByTimeAsync(50);
  });
}

async function renderBrush() {
  const useBrush = jest.fn(function useBrushGesture() {
    const editor = useEditor(SOURCE);
    return { editor, handlers: useStrokeGesture(editor, useSharedValue(NO_ZOOM)).handlers };
  });
  const { result } = renderHook(useBrush);
  await runGestureEvents(() => result.current.editor.setCanvasSize({ width: 400, height: 300 }));
  return { result, handlers: result.current.handlers, renderSpy: useBrush.mockClear() };
}

it('causes no React render while a stroke is in progress', async () => {
  const { result, handlers, renderSpy } = await renderBrush();

  await runGestureEvents(() => {
    handlers.onBegin({ x: 0, y: 0 });
    for (let x = 1; x < 100; x += 1) handlers.onUpdate({ x, y: 0 });
  });

  expect(result.current.editor.draft.get().points).toHaveLength(100);
  expect(renderSpy).not.toHaveBeenCalled();
});

it('records a finished stroke as one operation in source pixels', async () => {
  const { result, handlers } = await renderBrush();

  await runGestureEvents(() => {
    handlers.onBegin({ x: 10, y: 20 });
    handlers.onUpdate({ x: 30, y: 40 });
    handlers.onFinalize();
  });

  expect(result.current.editor.history.applied).toMatchObject([
    {
      width: 80,
      points: [
        { x: 100, y: 200 },
        { x: 300, y: 400 },
      ],
    },
  ]);
});

it('leaves no mark when a second finger starts a pinch', async () => {
  const { result, handlers } = await renderBrush();

  await runGestureEvents(() => {
    handlers.onBegin({ x: 10, y: 20 });
    handlers.onTouchesDown({ numberOfTouches: 2 });
    handlers.onUpdate({ x: 30, y: 40 });
    handlers.onFinalize();
  });

  expect(result.current.editor.history.applied).toEqual([]);
});
