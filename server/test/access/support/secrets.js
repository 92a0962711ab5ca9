import { formatAmount } from '#domain/money.js';

// Random digits in these could be mistaken for an amount.
const NOISE = /[\da-f]{8}-[\da-f-]{27}|T\d\d:\d\d:[\d.]+Z|\/\/[\d.]+:\d+/g;

/** Matches an amount with or without grouping, and a large one without its paise too. */
function amountPattern(amount) {
  const [rupees, paise] = amount.split('.');
  const figure = [...rupees].join(',?') + (rupees.length < 5 ? `\\.${paise}` : '');
  return new RegExp(`(?<![\\d.])${figure}(?!\\d)`);
}

/**
 * What has been planted, and who may know it by now. A `source` is `{ viewer, where, text }`:
 * something that reached that viewer.
 */
export function createSecrets() {
  const secrets = [];

  /** A secret that `isShown` must reach everyone who may know it; others merely may. */
  function plant(what, isIn, knownTo, { isShown = true } = {}) {
    const secret = { what, isIn, isShown, knownTo: new Set(knownTo), sightings: [] };
    secrets.push(secret);
    return (...viewers) => viewers.forEach((viewer) => secret.knownTo.add(viewer));
  }

  const typed = new Set();

  return {
    /** Gives a function that lets further viewers know the amount. */
    amount(what, amount, knownTo, options) {
      const pattern = amountPattern(amount);
      return plant(`${what} (${amount})`, ({ figures }) => pattern.test(figures), knownTo, options);
    },

    /** Gives the words back, to be sent. */
    words(words, knownTo, options) {
      plant(words, ({ text }) => text.includes(words), knownTo, options);
      return words;
    },

    /** Free text as people write it, with an amount that `amountKnownTo` may know. */
    typed(words, knownTo, amountKnownTo = knownTo) {
      const amount = `${261703 + 211 * typed.size}.00`;
      this.amount(`the amount beside ${words}`, amount, amountKnownTo);
      const text = `${this.words(words, knownTo)} advance ${formatAmount(amount)}`;
      typed.add(text);
      return text;
    },

    isTyped: (text) => [...typed].some((one) => text?.includes(one)),

    /** A sentence for each secret that reached someone who may not know it. */
    leaksIn(sources) {
      return sources.flatMap(({ viewer, where, text }) => {
        const searched = { text, figures: text.replace(NOISE, ' ') };
        const found = secrets.filter((secret) => secret.isIn(searched));
        for (const secret of found) secret.sightings.push({ what: secret.what, viewer, where });
        return found
          .filter(({ knownTo }) => !knownTo.has(viewer))
          .map(({ what }) => `${viewer} got ${what} from ${where}`);
      });
    },

    /** Where any secret has been found. A search that finds nothing anywhere would prove nothing. */
    sightings: () => secrets.flatMap(({ sightings }) => sightings),

    neverShown: () =>
      secrets
        .filter(({ isShown }) => isShown)
        .flatMap(({ what, knownTo, sightings }) =>
          [...knownTo]
            .filter((viewer) => !sightings.some((sighting) => sighting.viewer === viewer))
            .map((viewer) => `${viewer} never got ${what}`),
        ),
  };
}
