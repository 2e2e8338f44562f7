import { CODE_LIFETIME_MINUTES } from '@/lib/contract/auth';

const ENGLISH_TEXTS = {
  signup: {
    codeSubject: 'Your Taravali sign-up code',
    codeIntroduction: 'Enter this code in Taravali to finish creating your account:',
    noticeSubject: 'You already have a Taravali account',
    notice:
      'Someone tried to sign up with this address, but it already has a Taravali account. ' +
      'Sign in instead, or reset your password from the sign-in screen.',
  },
  reset: {
    codeSubject: 'Your Taravali password reset code',
    codeIntroduction: 'Enter this code in Taravali to choose a new password:',
    noticeSubject: 'No Taravali account uses this address',
    notice:
      'Someone asked to reset a Taravali password, but this address has no account. ' +
      'You may have signed up with another address, or you can create an account in the app.',
  },
  validity: `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Do not share it.`,
  footer: 'If you did not ask for this, you can ignore this message. Nothing has changed.',
};

type MailTexts = typeof ENGLISH_TEXTS;

const HINDI_TEXTS: MailTexts = {
  signup: {
    codeSubject: 'तारावली में खाता बनाने का कोड',
    codeIntroduction: 'अपना खाता बनाने के लिए तारावली में यह कोड डालें:',
    noticeSubject: 'तारावली में आपका खाता पहले से है',
    notice:
      'किसी ने इस पते से खाता बनाने की कोशिश की, पर तारावली में इस पते का खाता पहले से है। ' +
      'साइन इन करें, या साइन इन वाली स्क्रीन से नया पासवर्ड बनाएँ।',
  },
  reset: {
    codeSubject: 'तारावली में नया पासवर्ड बनाने का कोड',
    codeIntroduction: 'नया पासवर्ड चुनने के लिए तारावली में यह कोड डालें:',
    noticeSubject: 'तारावली में इस पते का कोई खाता नहीं है',
    notice:
      'किसी ने तारावली का पासवर्ड बदलना चाहा, पर इस पते का कोई खाता नहीं है। ' +
      'हो सकता है आपका खाता किसी दूसरे पते से बना हो। चाहें तो ऐप में नया खाता बना लें।',
  },
  validity: `यह कोड ${CODE_LIFETIME_MINUTES} मिनट तक, एक ही बार काम करता है। इसे किसी को न बताएँ।`,
  footer: 'अगर यह अनुरोध आपने नहीं किया, तो इस संदेश को अनदेखा कर दें। कुछ भी बदला नहीं है।',
};

export function getMailTexts(language: string | undefined): MailTexts {
  return language === 'hi' ? HINDI_TEXTS : ENGLISH_TEXTS;
}
