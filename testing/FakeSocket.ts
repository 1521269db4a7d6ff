/** An in-memory socket whose server side answers `auth` and `heartbeat`. */
export class FakeSocket {
  onopen = null;
  onmessage = null;
  onclose = null;
  isResponsive = true;
  readonly sentEvents = [];

  constructor(readonly url: string) {
    setTimeout(() => this.onopen?.());
  }

  send(frame: string) {
    const event = JSON.parse(frame);
    this.sentEvents.push(event);
    const replyType = { auth: 'ready', heartbeat: 'heartbeat.reply' }[event.type];
    if (replyType && this.isResponsive) setTimeout(() => this.receiveEvent({ type: replyType }));
  }

  close(code = 1000) {
    this.onclose?.({ code });
  }

  receiveEvent(event: object) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }
}
