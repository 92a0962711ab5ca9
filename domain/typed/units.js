// Regular expression sources for simplified text, so without nuktas.

export const KG = 'k\\.?g\\.?s?|kilos?|kilo ?grams?|किलो|किलो ?ग्राम|कि\\.? ?ग्रा|के\\.? ?जी';
export const QUINTAL = 'q|qtls?|qntls?|quintals?|क्विंटल|क्विन्टल|कुंतल|कुन्तल|कुंटल';
export const TONNE = 't|m[./]? ?ts?|(?:metric )?(?:tons?|tonnes?)|(?:मीट्रिक )?टन|एम ?टी';
