/** Only a web page has a language of its own to declare. */
export function declareLanguage() {}
