import path from 'node:path';

// The bundle in dist/ lies as deep as this file, so these hold for both.
export const MIGRATIONS_DIR = path.join(import.meta.dirname, '../migrations');
export const PORTAL_DIR = path.join(import.meta.dirname, '../../mobile/web/dist');
