export default {
  title: 'Ranking',
  winner: 'Winner',
  lowest: 'Lowest',
  more: '{{gap}} more',
  tied: 'Same amount, sent later',
  revised: 'Revised after opening',
  was: 'was {{amount}}',
  setAside: {
    button: 'Set aside',
    named: 'Set aside the quote of {{name}}',
    untilClose:
      '{{amount}} leaves the ranking. They see your reason, and can quote again until the close.',
    once: '{{amount}} leaves the ranking. They see your reason, and can send one new quote within {{window}}.',
    noMore: '{{amount}} leaves the ranking. They see your reason, and cannot quote again.',
    reasons: {
      typo: 'Looks like a typo',
      truck: 'Not the truck we asked for',
      terms: 'Does not accept our terms',
    },
    done: 'The quote is set aside',
  },
  award: {
    button: 'Award',
    named: 'Award to {{name}}',
    effect:
      'They are asked to confirm the job. The others learn only that they did not win, and their own rank.',
    revised: 'This quote was changed from {{was}} to {{amount}} after the opening.',
    notLowest: '{{amount}} is not the lowest: {{name}} quoted {{lowest}}.',
    pastLoadDate: 'The load date, {{day}}, has passed. Choose the new one; delivery moves with it.',
    blocked: '{{name}} is blocked. Its quote still stands, but be sure that you want it.',
    endsRequote: '{{name}} has until {{time}} to send a new quote. Awarding now ends that.',
    tapAwards: 'Tap a reason to award it. No transporter sees the reason.',
    reasons: {
      reliable: 'More reliable',
      truck: 'Has the right truck ready',
      route: 'Knows this route',
      typo: 'The first quote was a typo',
      agreed: 'New rate agreed by phone',
    },
    done: 'Awarded to {{name}}',
  },
};
