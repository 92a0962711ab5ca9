/** The names of a ledger's entries, which the app's screens and the server's statements share. */
export const LEDGER_WORDS = {
  en: {
    undoReasons: {
      twice: 'Entered twice',
      wrongLoad: 'Entered on the wrong load',
      bounced: 'The payment did not go through',
      returned: 'The money was returned',
    },
    methods: {
      bank: 'Bank',
      upi: 'UPI',
      cash: 'Cash',
      cheque: 'Cheque',
      tds: 'TDS withheld',
      refund: 'Refund',
    },
    kinds: {
      detention: 'Detention',
      unloading: 'Unloading',
      shortage: 'Shortage',
      weighbridge: 'Weighbridge',
      cancellation_charge: 'Cancellation charge',
      other: 'Other',
      award_ended: 'Award ended',
    },
  },
  hi: {
    undoReasons: {
      twice: 'दो बार दर्ज हो गया',
      wrongLoad: 'गलत लोड पर दर्ज हो गया',
      bounced: 'पेमेंट पहुँचा नहीं',
      returned: 'रकम वापस मिल गई',
    },
    methods: {
      bank: 'बैंक',
      upi: 'UPI',
      cash: 'नकद',
      cheque: 'चेक',
      tds: 'TDS कटा',
      refund: 'रकम लौटाई',
    },
    kinds: {
      detention: 'हाल्टिंग',
      unloading: 'उतराई',
      shortage: 'माल कम',
      weighbridge: 'धर्मकाँटा',
      cancellation_charge: 'कैंसिल चार्ज',
      other: 'अन्य',
      award_ended: 'काम रद्द',
    },
  },
};

/** A payment's reason for being undone: a one-tap one in that language, a typed one as it is. */
export function undoReasonIn(language, reason) {
  const tapped = Object.values(LEDGER_WORDS).flatMap(({ undoReasons }) =>
    Object.entries(undoReasons),
  );
  const [name] = tapped.find(([, sentence]) => sentence === reason) ?? [];
  return LEDGER_WORDS[language].undoReasons[name] ?? reason;
}
