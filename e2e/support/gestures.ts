import type { Locator } from '@playwright/test';

/** Drags through `points`, which are fractions of the size of `target`. */
export async function dragAcross(target: Locator, points: number[][], steps = 4) {
  // Waits until nothing covers the target, which may itself ignore pointer events.
  await target.locator('..').hover({ trial: true });
  const box = await target.boundingBox();
  const { mouse } = target.page();
  const [start, ...rest] = points.map(([x, y]) => [box.x + x * box.width, box.y + y * box.height]);
  await mouse.move(start[0], start[1]);
  await mouse.down();
  for (const [x, y] of rest) await mouse.move(x, y, { steps });
  await mouse.up();
}

/** Spreads two fingers from the centre of `target`. */
export async function pinchOpen(target: Locator) {
  await target.hover();
  const box = await target.boundingBox();
  const session = await target.page().context().newCDPSession(target.page());
  for (let distance = 20; distance <= 140; distance += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((side, id) => ({
        id,
        x: box.x + box.width / 2 + side * distance,
        y: box.y + box.height / 2,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
