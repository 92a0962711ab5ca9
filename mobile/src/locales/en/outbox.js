export default {
  waiting: 'Waiting to send',
  noRoom: 'The server has no room for it now. It will go by itself.',
  noSignal: 'Waiting to send. It goes by itself once there is a signal.',
  hint: 'Saved on this phone. It goes by itself when the app is open and has a signal.',
  count_one: '{{count}} update is waiting to send',
  count_other: '{{count}} updates are waiting to send',
  refused: 'Not accepted: {{what}} ({{time}})',
  notTakenBack: 'Could not be taken back: {{what}} ({{time}})',
  drop: 'Discard',
  signOutWarning_one: '{{count}} status or paper has not been sent. Signing out deletes it.',
  signOutWarning_other:
    '{{count}} statuses or papers have not been sent. Signing out deletes them.',
};
