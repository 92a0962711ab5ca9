export default {
  waiting: 'भेजना बाकी',
  hint: 'फ़ोन में सेव है। ऐप खुला हो और सिग्नल आए, तो अपने आप चला जाएगा।',
  count_one: '{{count}} अपडेट भेजना बाकी है',
  count_other: '{{count}} अपडेट भेजने बाकी हैं',
  refused: 'दर्ज नहीं हुआ: {{what}} ({{time}})',
  notTakenBack: 'वापस नहीं हो सका: {{what}} ({{time}})',
  drop: 'हटाएँ',
  signOutWarning_one: '{{count}} स्थिति या कागज़ अभी गया नहीं है। साइन आउट करने पर वह मिट जाएगा।',
  signOutWarning_other: '{{count}} स्थितियाँ या कागज़ अभी गए नहीं हैं। साइन आउट करने पर वे मिट जाएँगे।',
};
