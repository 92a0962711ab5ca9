import { PRICED_ON, valuesAt } from './requests.js';
import { DETAIL_FIELDS } from './schemas/request.js';

const pricedFields = Object.values(PRICED_ON).flatMap((paths) =>
  paths.map((path) => path.split('.')[0]),
);

/** Every other field of the request is a detail of its own, which invitees are told of by name. */
const ALSO_SHOWN = {
  address: ['pickup.text', 'drop.text'],
  ...Object.fromEntries(
    DETAIL_FIELDS.filter((name) => !pricedFields.includes(name)).map((name) => [
      name.replace(/Id$/, ''),
      [name],
    ]),
  ),
};

export const CHANGEABLE_DETAILS = Object.keys({ ...PRICED_ON, ...ALSO_SHOWN });

export function changesBetween(before, after) {
  const differing = (details) =>
    Object.keys(details).filter((name) => {
      const was = valuesAt(before, details[name]);
      return valuesAt(after, details[name]).some((value, index) => value !== was[index]);
    });
  const repriced = differing(PRICED_ON);
  return { changed: [...repriced, ...differing(ALSO_SHOWN)], needsNewQuotes: repriced.length > 0 };
}
