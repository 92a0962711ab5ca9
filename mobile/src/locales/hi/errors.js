export default { unreachable: 'सर्वर से संपर्क नहीं हो पाया' };
