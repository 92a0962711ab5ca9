export default {
  cost: 'Your cost',
  private: 'Only your company sees this, never the shipper.',
  parts: { hire: 'Truck hire', diesel: 'Diesel', other: 'Tolls and other costs' },
  add: 'Add your cost',
  change: 'Change your cost',
  margin: 'Margin',
  by: { job: 'Job', route: 'Route', shipper: 'Shipper' },
  shareOf: '{{percent}}% of {{earned}}',
  lossOf: '{{percent}}% lost on {{earned}}',
  someJobs: '{{costed}} of {{jobs}} jobs have a cost',
  noCost: 'No cost added',
  howTo: 'Open a job and add its truck hire or diesel to see what you keep. No shipper sees it.',
};
