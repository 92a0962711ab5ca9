import { phone as phoneSchema } from '#domain/schemas/fields.js';
import { readStorage } from '../config/index.js';
import { StartupError } from '../config/startupError.js';
import { leaveUnlock } from '../config/unlocks.js';

export function phoneArgument(typed) {
  const phone = phoneSchema.safeParse(typed).data;
  if (!phone) throw new StartupError(`"${typed}" is not an Indian mobile number.`);
  return phone;
}

export async function unlock(env, typed) {
  const { dataDir } = readStorage(env);
  const phone = phoneArgument(typed);
  await leaveUnlock(dataDir, phone).catch((error) => {
    throw new StartupError(`Cannot write to the data folder ${dataDir} (${error.code}).`);
  });
  console.log(`${phone} can ask for a new sign-in code now.`);
}
