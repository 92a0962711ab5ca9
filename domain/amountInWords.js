import { isNegative, toMoney } from './money.js';

const wordsOf = (text) => text.trim().split(/\s+/);

const ENGLISH_TO_NINETEEN = wordsOf(`zero one two three four five six seven eight nine ten eleven
  twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen`);
const ENGLISH_TENS = wordsOf('zero ten twenty thirty forty fifty sixty seventy eighty ninety');

const HINDI_TO_NINETY_NINE = wordsOf(`
  शून्य एक दो तीन चार पाँच छह सात आठ नौ
  दस ग्यारह बारह तेरह चौदह पंद्रह सोलह सत्रह अठारह उन्नीस
  बीस इक्कीस बाईस तेईस चौबीस पच्चीस छब्बीस सत्ताईस अट्ठाईस उनतीस
  तीस इकतीस बत्तीस तैंतीस चौंतीस पैंतीस छत्तीस सैंतीस अड़तीस उनतालीस
  चालीस इकतालीस बयालीस तैंतालीस चौवालीस पैंतालीस छियालीस सैंतालीस अड़तालीस उनचास
  पचास इक्यावन बावन तिरपन चौवन पचपन छप्पन सत्तावन अट्ठावन उनसठ
  साठ इकसठ बासठ तिरसठ चौंसठ पैंसठ छियासठ सड़सठ अड़सठ उनहत्तर
  सत्तर इकहत्तर बहत्तर तिहत्तर चौहत्तर पचहत्तर छिहत्तर सतहत्तर अठहत्तर उन्यासी
  अस्सी इक्यासी बयासी तिरासी चौरासी पचासी छियासी सत्तासी अट्ठासी नवासी
  नब्बे इक्यानवे बानवे तिरानवे चौरानवे पचानवे छियानवे सत्तानवे अट्ठानवे निन्यानवे`);

function englishUnderHundred(number) {
  if (number < 20) return ENGLISH_TO_NINETEEN[number];
  const tens = ENGLISH_TENS[Math.floor(number / 10)];
  return number % 10 ? `${tens}-${ENGLISH_TO_NINETEEN[number % 10]}` : tens;
}

const SCALES = [1e7, 1e5, 1e3, 1e2];

const LANGUAGES = {
  en: {
    underHundred: englishUnderHundred,
    scales: ['crore', 'lakh', 'thousand', 'hundred'],
    rupees: ['rupee', 'rupees'],
    paise: ['paisa', 'paise'],
    and: ' and ',
    minus: 'minus ',
  },
  hi: {
    underHundred: (number) => HINDI_TO_NINETY_NINE[number],
    scales: ['करोड़', 'लाख', 'हज़ार', 'सौ'],
    rupees: ['रुपया', 'रुपये'],
    paise: ['पैसा', 'पैसे'],
    and: ' ',
    minus: 'माइनस ',
  },
};

function spell(number, words) {
  const index = SCALES.findIndex((scale) => number >= scale);
  if (index < 0) return words.underHundred(number);
  const head = `${spell(Math.floor(number / SCALES[index]), words)} ${words.scales[index]}`;
  const rest = number % SCALES[index];
  return rest ? `${head} ${spell(rest, words)}` : head;
}

/** '125000.00' is 'One lakh twenty-five thousand rupees', or 'एक लाख पच्चीस हज़ार रुपये'. */
export function amountInWords(amount, language) {
  const words = LANGUAGES[language];
  const money = toMoney(amount);
  const [rupees, paise] = money.replace('-', '').split('.').map(Number);
  const counted = (count, [one, many]) => `${spell(count, words)} ${count === 1 ? one : many}`;

  const parts = [];
  if (rupees || !paise) parts.push(counted(rupees, words.rupees));
  if (paise) parts.push(counted(paise, words.paise));
  const sentence = (isNegative(money) ? words.minus : '') + parts.join(words.and);
  return sentence[0].toUpperCase() + sentence.slice(1);
}
