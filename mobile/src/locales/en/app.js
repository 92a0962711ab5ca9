export default {
  appName: 'Freight Bidding',
  goHome: 'Go to the home screen',
  crashTitle: 'This screen could not be shown',
  crashHint: 'What you had already sent is safe. Try again, or go back.',
};
