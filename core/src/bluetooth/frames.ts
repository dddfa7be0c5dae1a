import { seal, unseal } from './checksum';
import { ATT_HEADER_BYTES } from './gatt';
import { decodeMessage, encodeMessage, type Message } from './message';

// A frame is the request's id, then an end-of-message bit and a 7-bit frame number, then a piece of a message.
const HEADER_BYTES = 2;
const ENDS_MESSAGE = 0x80;
const FRAME_NUMBERS = 0x80;
/** The longest value that GATT allows. Android 14 agrees to an MTU of 517, and then drops a longer one. */
const MAX_FRAME_BYTES = 512;
/** More than the worst block takes. */
const MAX_MESSAGE_BYTES = 12_288;

/** The scale's side: cuts the reply to `request` into notifications. */
export function* toFrames(
  request: Uint8Array,
  messages: Iterable<Message>,
  mtu: number,
): Generator<Uint8Array> {
  const room = Math.min(mtu - ATT_HEADER_BYTES, MAX_FRAME_BYTES) - HEADER_BYTES;
  let number = 0;
  for (const message of messages) {
    const sealed = seal(encodeMessage(message), request);
    for (let start = 0; start < sealed.length; start += room) {
      const flag = start + room >= sealed.length ? ENDS_MESSAGE : 0;
      yield Uint8Array.of(
        request[0] ?? 0,
        flag | (number++ % FRAME_NUMBERS),
        ...sealed.subarray(start, start + room),
      );
    }
  }
}

/** `ignored` is a repeat or another request's frame. After `broken`, the rest of this reply is of no use. */
export type FrameOutcome = Message | 'ignored' | 'partial' | 'broken';

/** The phone's side: puts the reply to one request together again. */
export class ReplyReader {
  readonly request: Uint8Array;
  private expected = 0;
  private pending: number[] = [];

  constructor(request: Uint8Array) {
    this.request = request;
  }

  get hasBegun(): boolean {
    return this.expected > 0;
  }

  read(frame: Uint8Array): FrameOutcome {
    const [id, marker] = frame;
    if (id !== this.request[0] || marker === undefined) return 'ignored';
    const ahead = (marker - this.expected) & (FRAME_NUMBERS - 1);
    if (ahead >= FRAME_NUMBERS / 2) return 'ignored';
    if (ahead > 0 || frame.length === HEADER_BYTES) return 'broken';

    this.expected++;
    this.pending.push(...frame.subarray(HEADER_BYTES));
    if (this.pending.length > MAX_MESSAGE_BYTES) return 'broken';
    if (!(marker & ENDS_MESSAGE)) return 'partial';

    const body = unseal(Uint8Array.from(this.pending), this.request);
    this.pending = [];
    return (body && decodeMessage(body)) ?? 'broken';
  }
}
