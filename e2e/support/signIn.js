export const SIGN_IN_WORDS = {
  en: {
    phone: 'Mobile number',
    sendCode: 'Send code',
    code: '6-digit code',
    shipper: /I send goods/,
    invited: /I have trucks/,
    inviteCode: 'Invitation code',
    name: 'Your name',
    companyName: 'Company name',
    transportName: "Transport company's name (optional)",
    create: 'Create account',
  },
  hi: {
    phone: 'मोबाइल नंबर',
    sendCode: 'कोड भेजें',
    code: '6 अंकों का कोड',
    shipper: /मुझे माल भेजना है/,
    invited: /मेरे पास गाड़ियाँ हैं/,
    inviteCode: 'न्योते का कोड',
    name: 'आपका नाम',
    companyName: 'कंपनी का नाम',
    transportName: 'ट्रांसपोर्ट का नाम (ज़रूरी नहीं)',
    create: 'खाता बनाएँ',
  },
};

/** Goes through the phone and code screens, with the code that the server sent. */
export async function enterCode(phone, server, number, language = 'en') {
  const words = SIGN_IN_WORDS[language];
  await phone.type(words.phone, number);
  await phone.tap(words.sendCode);
  await phone.field(words.code).waitFor();
  await phone.type(words.code, server.codeFor(number));
}

/** Makes an account through the screens: a Director's, or with `inviteCode` an invited person's. */
export async function signUp(
  phone,
  server,
  { number, name, companyName, inviteCode, language = 'en' },
) {
  const words = SIGN_IN_WORDS[language];
  await enterCode(phone, server, number, language);
  await phone.tap(inviteCode ? words.invited : words.shipper);
  if (inviteCode) await phone.type(words.inviteCode, inviteCode);
  await phone.type(words.name, name);
  if (companyName)
    await phone.type(inviteCode ? words.transportName : words.companyName, companyName);
  await phone.tap(words.create);
  await phone.page.getByRole('tablist').waitFor();
}
