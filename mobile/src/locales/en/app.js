export default {
  appName: 'Freight Bidding',
  goHome: 'Go to the home screen',
  newRelease: 'A new version of the app is ready.',
  reload: 'Open it',
  crashTitle: 'This screen could not be shown',
  crashHint: 'What you had already sent is safe. Try again, or go back.',
};
