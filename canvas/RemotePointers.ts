import { clsx } from 'clsx';

import type { CanvasPointerMoved } from '@/lib/api';

import type { Scene } from './Scene';
import type { Viewport } from './Viewport';

const POINTER_LIFETIME_MS = 5000;

/** Shows the other participants' named cursors and what they are drawing. */
export class RemotePointers {
  private readonly cursors = new Map<string, { label: HTMLElement; timer: number }>();

  constructor(
    private readonly scene: Scene,
    private readonly viewport: Viewport,
  ) {}

  showPointer({ userId, position, draft }: CanvasPointerMoved, name: string): void {
    this.hidePointer(userId);
    if (!position) return;
    const [x, y] = this.viewport.toScreenPoint(position);
    const color = draft && 'color' in draft.shape ? draft.shape.color : null;
    const label = document.body.appendChild(document.createElement('div'));
    label.textContent = name;
    label.className = clsx('cursor', color && 'drawing');
    label.style.transform = `translate(${x}px, ${y}px)`;
    label.style.setProperty('--ink-color', color);
    const timer = window.setTimeout(() => this.hidePointer(userId), POINTER_LIFETIME_MS);
    this.cursors.set(userId, { label, timer });
    this.scene.showDraft(userId, draft);
  }

  private hidePointer(userId: string): void {
    const cursor = this.cursors.get(userId);
    window.clearTimeout(cursor?.timer);
    cursor?.label.remove();
    this.cursors.delete(userId);
    this.scene.showDraft(userId, null);
  }
}
