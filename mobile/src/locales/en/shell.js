export default { appName: 'Freight Bidding' };
