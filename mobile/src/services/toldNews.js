import AsyncStorage from '@react-native-async-storage/async-storage';

// What this phone has told its user, whether the app was open or not: all up to the `seq` that the
// open app last counted, and the `ids` that were raised. A socket's event has no `seq`.

const KEY = 'toldNews';
const MOST_IDS = 200;

let turns = Promise.resolve();

function inTurn(work) {
  const result = turns.then(work);
  turns = result.catch(() => {});
  return result;
}

const read = async () => ({ seq: 0, ids: [], ...JSON.parse(await AsyncStorage.getItem(KEY)) });
// A full phone is still told.
const store = (told) => AsyncStorage.setItem(KEY, JSON.stringify(told)).catch(() => {});

/** Gives those of the notifications that have not been told, and counts them as told. */
export const takeUntold = (notifications) =>
  inTurn(async () => {
    const told = await read();
    const untold = notifications.filter(
      ({ id, seq = Infinity }) => seq > told.seq && !told.ids.includes(id),
    );
    const ids = [...untold.map(({ id }) => id), ...told.ids].slice(0, MOST_IDS);
    if (untold.length > 0) await store({ ...told, ids });
    return untold;
  });

export const noteToldUpTo = (seq) => inTurn(async () => store({ ...(await read()), seq }));

export const forgetTold = () => inTurn(() => AsyncStorage.removeItem(KEY));
