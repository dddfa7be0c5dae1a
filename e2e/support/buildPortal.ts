import path from 'node:path';

import { build, ROOT } from '@beehive/server/testing/build';

/** The portal whose Bluetooth link leads to a simulated scale. */
export const DEMO_PORTAL_DIR = path.join(ROOT, 'mobile/web/dist-demo');

export default () => build('portal', 'demo-portal');
