import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { MEGABYTE } from '#domain/limits.js';
import { SECOND } from '#domain/time.js';
import { storedSecret } from './dataFolder.js';
import { readGateways } from './gatewayFile.js';
import { readSettings } from './settings.js';

const WEB_DIR = fileURLToPath(new URL('../../web', import.meta.url));

/** Where the data is, for commands that do not serve. It touches nothing on disk. */
export function readStorage(env, { demo = false } = {}) {
  const {
    DATA_DIR = demo ? 'demo-data' : 'data',
    DATABASE_URL,
    FREE_SPACE_FLOOR_MB,
  } = readSettings(env);
  const freeSpaceFloor = FREE_SPACE_FLOOR_MB && FREE_SPACE_FLOOR_MB * MEGABYTE;
  return { dataDir: path.resolve(DATA_DIR), databaseUrl: DATABASE_URL, freeSpaceFloor };
}

/** `publicUrl` is undefined when it is not set: the address is known only once the server listens. */
export function readConfig(env, { demo = false } = {}) {
  const settings = readSettings(env);
  const storage = readStorage(env, { demo });
  return {
    ...storage,
    port: settings.PORT,
    host: settings.HOST,
    publicUrl: settings.PUBLIC_URL,
    trustProxy: settings.TRUST_PROXY,
    jwtSecret: settings.JWT_SECRET ?? storedSecret(storage.dataDir),
    // The demo's sample numbers may be real people's.
    gateways: demo ? {} : readGateways(settings),
    noticeDelay: settings.NOTICE_DELAY_SECONDS * SECOND,
    noticesPerCompanyPerDay: settings.NOTICES_PER_COMPANY_PER_DAY,
    androidApp: settings.ANDROID_APP,
    iosApp: settings.IOS_APP,
    signUp: settings.SIGN_UP,
    newNumberCodesPerDay: settings.NEW_NUMBER_CODES_PER_DAY,
    rateLimitPerMinute: settings.RATE_LIMIT_PER_MINUTE,
    signInLimitPerHour: settings.SIGN_IN_LIMIT_PER_HOUR,
    webDir: WEB_DIR,
    demo,
  };
}
