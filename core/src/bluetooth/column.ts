import { bitLength, type BitReader, type BitWriter, unzigzag, zigzag } from './bits';

/** One field of consecutive readings, as whole numbers. */
export type Column = (number | null)[];

const PRESENCE = { none: 0, all: 1, some: 2 };
const ORDER_BITS = 5;

function median(values: readonly number[]): number {
  return [...values].sort((a, b) => a - b)[values.length >> 1] ?? 0;
}

function greatestDivisor(a: number, b: number): number {
  return b === 0 ? Math.abs(a) : greatestDivisor(b, a % b);
}

// Neighbours differ by little, so only each difference's departure from the usual one is sent, in the sensor's
// own unit. A regular clock or a battery at rest then costs nothing.
function writeValues(writer: BitWriter, [first, ...rest]: readonly number[]): void {
  if (first === undefined) return;
  writer.int32(first);
  if (rest.length === 0) return;

  const differences = rest.map((value, index) => value - (rest[index - 1] ?? first));
  const step = median(differences);
  const unit = differences.reduce((divisor, difference) => greatestDivisor(divisor, difference - step), 0);
  writer.golomb(zigzag(step), 0).golomb(unit, 0);
  if (unit === 0) return;

  const codes = differences.map((difference) => zigzag((difference - step) / unit));
  const order = Math.min(bitLength(Math.floor(median(codes) * 0.75)), 2 ** ORDER_BITS - 1);
  writer.unsigned(order, ORDER_BITS);
  for (const code of codes) writer.golomb(code, order);
}

function readValues(reader: BitReader, count: number): number[] {
  if (count === 0) return [];
  let value = reader.int32();
  const values = [value];
  if (count === 1) return values;

  const step = unzigzag(reader.golomb(0));
  const unit = reader.golomb(0);
  const order = unit === 0 ? 0 : reader.unsigned(ORDER_BITS);
  while (values.length < count) {
    value += step + (unit === 0 ? 0 : unit * unzigzag(reader.golomb(order)));
    if ((value | 0) !== value) throw new RangeError('a value does not fit 32 bits');
    values.push(value);
  }
  return values;
}

export function writeColumn(writer: BitWriter, column: Column): void {
  const values = column.filter((value) => value !== null);
  const presence =
    values.length === 0 ? PRESENCE.none : values.length === column.length ? PRESENCE.all : PRESENCE.some;
  writer.unsigned(presence, 2);
  if (presence === PRESENCE.some) for (const value of column) writer.unsigned(value === null ? 0 : 1, 1);
  writeValues(writer, values);
}

export function readColumn(reader: BitReader, count: number): Column {
  const presence = reader.unsigned(2);
  if (presence === PRESENCE.none) return new Array<null>(count).fill(null);
  if (presence === PRESENCE.all) return readValues(reader, count);
  if (presence !== PRESENCE.some) throw new RangeError('unknown presence code');

  const present = Array.from({ length: count }, () => reader.bit() === 1);
  const values = readValues(reader, present.filter(Boolean).length);
  let next = 0;
  return present.map((has) => (has ? (values[next++] ?? null) : null));
}
