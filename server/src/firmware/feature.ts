import type { Feature } from '../feature';

export const firmware: Feature = () => {};
