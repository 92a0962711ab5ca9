import { PLACEHOLDER } from '../config/gatewayFile.js';

// Indian SMS must match a registered template, so a change here breaks every operator's messages
// until they register it anew. docs/messages.md lists them.
export const TEXTS = {
  code: {
    en: '{code} is your Freight Bidding sign-in code. Do not share it.',
    hi: '{code} आपका Freight Bidding लॉग इन कोड है। इसे किसी को न बताएँ।',
  },
  join: {
    en: '{company} invites you to Freight Bidding. Join: {link}',
    hi: '{company} ने आपको Freight Bidding पर बुलाया है। जुड़ें: {link}',
  },
  invited: {
    en: '{company} asks for your quote: {route}, by {time}. {link}',
    hi: '{company} ने भाड़ा पूछा है: {route}, {time} तक। {link}',
  },
  quote_again: {
    en: '{company} asks you to quote again: {route}, by {time}. {link}',
    hi: '{company} ने फिर से भाड़ा पूछा है: {route}, {time} तक। {link}',
  },
  won: {
    en: 'You won the load of {company}: {route}. Confirm the job: {link}',
    hi: '{company} का लोड आपको मिला: {route}। काम पक्का करें: {link}',
  },
  several: {
    en: '{count} loads are waiting for your answer on Freight Bidding: {link}',
    hi: 'Freight Bidding पर {count} लोड आपके जवाब के इंतज़ार में हैं: {link}',
  },
};

/** All that a gateway's call may name, for one of the texts. */
export function messageOf(kind, { phone, language, ...parts }) {
  return {
    ...parts,
    phone,
    phone10: phone.slice(-10),
    phone12: phone.slice(1),
    language,
    template: `${kind}_${language}`,
    text: TEXTS[kind][language].replace(PLACEHOLDER, (_, name) => parts[name]),
  };
}
