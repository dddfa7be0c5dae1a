import type { Feature } from '../feature';

export const operator: Feature = () => {};
