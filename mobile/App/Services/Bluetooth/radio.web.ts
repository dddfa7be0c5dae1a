import type { ScaleRadio } from './ScaleRadio';

export const radio: ScaleRadio | null = null;
