/** Whether what was typed into a search is in any of the texts, in either case. */
export const hasText = (search, ...texts) =>
  texts.join(' ').toLowerCase().includes(search.toLowerCase());
