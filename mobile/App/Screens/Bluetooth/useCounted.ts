import { useFormat } from 'App/Hooks/useFormat';

/** The options of a text that counts readings: `count` picks the plural, and `amount` is written as "4,320". */
export function useCounted(): (count: number) => { count: number; amount: string } {
  const format = useFormat();
  return (count) => ({ count, amount: format.number(count, 0) });
}
