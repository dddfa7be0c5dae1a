import { BitReader, BitWriter } from './bits';
import { seal, unseal } from './checksum';
import { PROTOCOL_VERSION } from './gatt';

export interface HistoryRequest {
  command: 'history';
  /** With `from`, where an earlier try stopped. A scale with another memory id starts at its oldest reading. */
  memoryId: number;
  from: number;
  blockSize: number;
}

export type Request = { command: 'stop' | 'version' | 'measure' | 'settings' } | HistoryRequest;

/** A command's code is its place in this list. */
const COMMANDS = ['stop', 'version', 'measure', 'settings', 'history'] as const;

export interface ReceivedRequest {
  id: number;
  /** Null for a protocol version or a command that the reader does not know. */
  request: Request | null;
}

export function encodeRequest(id: number, request: Request): Uint8Array {
  const writer = new BitWriter()
    .unsigned(id, 8)
    .unsigned(PROTOCOL_VERSION, 8)
    .unsigned(COMMANDS.indexOf(request.command), 8);
  if (request.command === 'history') {
    writer.unsigned(request.memoryId, 32).unsigned(request.from, 32).unsigned(request.blockSize, 8);
  }
  return seal(writer.bytes());
}

/** The scale's side. A damaged request gives null and gets no answer. */
export function decodeRequest(bytes: Uint8Array): ReceivedRequest | null {
  const body = unseal(bytes);
  if (!body) return null;
  const reader = new BitReader(body);
  const id = reader.unsigned(8);
  try {
    const command = reader.unsigned(8) === PROTOCOL_VERSION ? COMMANDS[reader.unsigned(8)] : undefined;
    if (command !== 'history') return { id, request: command ? { command } : null };
    return {
      id,
      request: {
        command,
        memoryId: reader.unsigned(32),
        from: reader.unsigned(32),
        blockSize: reader.unsigned(8),
      },
    };
  } catch {
    return { id, request: null };
  }
}
