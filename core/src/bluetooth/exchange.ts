import { SECOND_MS } from '../time';
import { BluetoothError, type Failure } from './failure';
import { ReplyReader } from './frames';
import { PROTOCOL_VERSION } from './gatt';
import { type Message, REFUSAL } from './message';
import type { Request } from './request';

export const SILENCE_TIMEOUT_MS = 10 * SECOND_MS;
const ASK_AGAIN_AFTER_MS = SECOND_MS;
const MAX_FRUITLESS_TRIES = 20;
// Silence is counted in ticks: that needs no timer per frame, and a suspended app does not wake to a timeout.
const TICK_MS = 250;

/** `noted` is a valid message that brought nothing new. `unexpected` makes the exchange ask again. */
export type Step = 'done' | 'advanced' | 'noted' | 'unexpected';

/** What to ask a scale, and what to make of its messages. */
export interface Question {
  /** Called anew for every try. */
  request(): Request;
  take(message: Message): Step;
}

export interface Wire {
  /** Gives the request an id of its own. */
  encode(request: Request): Uint8Array;
  write(bytes: Uint8Array): void;
}

function refusalFailure({ protocolVersion, reason }: Extract<Message, { kind: 'refusal' }>): Failure {
  if (reason === REFUSAL.sensorFault) return 'sensor_fault';
  return protocolVersion > PROTOCOL_VERSION ? 'newer_protocol' : 'refused';
}

/** Carries one question to its answer, asking again after damage or a pause, or else to a named failure. */
export class Exchange {
  private readonly question: Question;
  private readonly wire: Wire;
  private readonly onEnd: (error: BluetoothError | null) => void;
  private readonly ticker: ReturnType<typeof setInterval>;
  private reply: ReplyReader;
  private silentMs = 0;
  private fruitlessTries = 0;

  constructor(question: Question, wire: Wire, onEnd: (error: BluetoothError | null) => void) {
    this.question = question;
    this.wire = wire;
    this.onEnd = onEnd;
    this.ticker = setInterval(() => this.tick(), TICK_MS);
    this.reply = this.ask();
  }

  receive(frame: Uint8Array): void {
    const outcome = this.reply.read(frame);
    if (outcome === 'ignored') return;
    this.silentMs = 0;
    if (outcome === 'partial') return;
    if (outcome === 'broken') return this.tryAgain();
    if (outcome.kind === 'refusal') return this.end(refusalFailure(outcome));

    const step = this.question.take(outcome);
    if (step === 'done') this.end(null);
    else if (step === 'advanced') this.fruitlessTries = 0;
    else if (step === 'unexpected') this.tryAgain();
  }

  end(failure: Failure | null): void {
    clearInterval(this.ticker);
    this.onEnd(failure && new BluetoothError(failure));
  }

  private ask(): ReplyReader {
    const request = this.wire.encode(this.question.request());
    this.wire.write(request);
    return new ReplyReader(request);
  }

  private tryAgain(): void {
    if (++this.fruitlessTries > MAX_FRUITLESS_TRIES) this.end('garbled');
    else this.reply = this.ask();
  }

  private tick(): void {
    this.silentMs += TICK_MS;
    if (this.silentMs >= SILENCE_TIMEOUT_MS) return this.end('timeout');
    if (this.silentMs % ASK_AGAIN_AFTER_MS !== 0) return;
    // A scale may need seconds to weigh, so until it has begun to answer the request keeps its id.
    if (this.reply.hasBegun) this.tryAgain();
    else this.wire.write(this.reply.request);
  }
}
