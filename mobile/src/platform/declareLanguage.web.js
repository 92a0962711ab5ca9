/** Screen readers pick their voice by the page's language. */
export function declareLanguage(language) {
  document.documentElement.lang = language;
}
