import { yieldTone } from 'App/Components/Figures';
import { freshnessOf, isTodayOver } from 'App/Components/ScaleStatus/freshness';
import { nestScales } from 'App/Screens/ScaleList/nesting';

const at = (time: string) => Date.parse(`2026-06-10T${time}Z`);

test.each([
  ['12:59', '12:00', 'current'],
  ['13:00', '12:00', 'old'],
  ['18:00', '12:59', 'old'],
  ['18:00', '13:00', 'silent'],
])('at %s, a reading due at 13:00 in a list from %s is %s', (now, fetchedAt, freshness) => {
  expect(freshnessOf({ staleAt: '2026-06-10T13:00:00Z' }, at(now), at(fetchedAt))).toBe(freshness);
});

test.each([
  ['21:59', 120, false],
  ['22:00', 120, true],
  ['23:59', -420, false],
  ['00:30', -420, false],
])("at %s UTC and offset %i, the scale's 10 June is over: %s", (now, utcOffsetMin, isOver) => {
  expect(isTodayOver({ today: '2026-06-10', utcOffsetMin }, at(now))).toBe(isOver);
});

test('a yield takes the colour of the figure that is shown', () => {
  expect([0.05, 0.04, 0, -0.04, -0.05, null].map(yieldTone)).toEqual([
    'gain',
    'muted',
    'muted',
    'muted',
    'danger',
    'muted',
  ]);
});

test('auxiliaries follow their main scale, and stand alone once it is gone', () => {
  const scales: any[] = [
    { id: 'early', parentScaleId: 'main' },
    { id: 'orphan', parentScaleId: 'removed' },
    { id: 'main', parentScaleId: null },
    { id: 'other', parentScaleId: null },
    { id: 'late', parentScaleId: 'main' },
  ];
  const shown = nestScales(scales).map(({ scale, isAuxiliary }) => (isAuxiliary ? '>' : '') + scale.id);
  expect(shown).toEqual(['orphan', 'main', '>early', '>late', 'other']);
});
