import type { Feature } from '../feature';

export const sharing: Feature = () => {};
