export { repeatRequest } from '../../server/test/support/copies.js';

/** The element that scrolls the list in which `row` is. */
export const scrollerOf = (row) =>
  row.evaluateHandle((element) => {
    let list = element;
    while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
    return list;
  });
