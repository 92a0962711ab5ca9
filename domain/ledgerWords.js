/** The names of a ledger's entries, which the app's screens and the server's statements share. */
export const LEDGER_WORDS = {
  en: {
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
