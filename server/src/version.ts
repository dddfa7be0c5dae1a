// eslint-disable-next-line import-x/no-relative-packages -- the root package is the one that is released
import { version } from '../../package.json';

export const VERSION: string = version;
