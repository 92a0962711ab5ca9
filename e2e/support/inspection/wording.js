const LEAKED_CODE = /\b(undefined|null|NaN|Invalid Date)\b|\[object |{{|\b[a-z]{2,}[._][a-zA-Z]{2}/;
const IS_CODE = /^[a-z_.]+$/;

// Each language is offered under its own name. Credits and initials such as UPI stay as they are.
const FOREIGN = {
  en: { script: /\p{Script=Devanagari}/u, allowed: /हिन्दी/g },
  hi: { script: /[A-Za-z]/, allowed: /^©.*|\b(English|Excel|[A-Z]+)\b/g },
};

/** What people typed, out of a reply. Codes are left out, as are towns that have a Hindi name. */
export function typedTextIn(value) {
  if (typeof value === 'string')
    return IS_CODE.test(value) || /^[\w-]{36}$|^[\d:.TZ+-]*$/.test(value) ? [] : [value];
  if (!value || typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([name, inner]) =>
    value[`${name}Hi`] ? [] : typedTextIn(inner),
  );
}

/** Finds keys, codes and the other language in `words`. The `typed` texts may be in any language. */
export function wordingFaults(words, language, typed) {
  const { script, allowed } = FOREIGN[language];
  const longestFirst = [...typed].sort((a, b) => b.length - a.length);
  return [...new Set(words)].flatMap((text) => {
    const ours = longestFirst.reduce((rest, theirs) => rest.replaceAll(theirs, ' '), text);
    if (LEAKED_CODE.test(ours)) return [`leaked code: ${text}`];
    return script.test(ours.replace(allowed, '')) ? [`untranslated: ${text}`] : [];
  });
}
