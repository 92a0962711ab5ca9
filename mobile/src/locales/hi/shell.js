export default { appName: 'भाड़ा बोली' };
