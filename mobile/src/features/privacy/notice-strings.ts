import { defineStrings } from '../../i18n/define-strings';

export const noticeStrings = defineStrings({
  en: {
    introduction:
      '{{maker}} uses your data to deliver your car and look after it. This app has no advertising and no trackers.',
    'account.title': 'Your number, name and e-mail',
    'account.text':
      'We use these to sign you in, find your bookings and send you updates. E-mail is optional. They stay in your profile until you delete your account.',
    'documents.title': 'Your identity documents',
    'documents.text':
      'We need these to sell and register your car. Only staff can view them, and each view is recorded. The photos are erased when you delete your account.',
    'location.title': 'Your location',
    'location.text':
      'We store it only when you ask for roadside help, and erase it after {{positionDays}} days. We also use it to find nearby service centres, without storing it.',
    'records.title': 'Sales, service and warranty records',
    'records.text':
      'We keep these even after you delete your account, for tax, warranty claims and safety recalls. Your card details go to the payment company, never to us.',
    'faults.title': 'When the app goes wrong',
    'faults.text':
      'The app tells us which screens and errors led to the problem. The report does not say who you are, and is erased after {{reportDays}} days.',
    'sharing.title': 'Who else gets it',
    'sharing.text':
      'Your dealer, service centre and roadside team get what they need to help you. So do the companies that carry our SMS, e-mail, notifications, maps and payments.',
    'rights.title': 'Your choices',
    'rights.text':
      'In Profile you can correct your details, turn off notifications, download your data, or withdraw your consent by deleting your account.',
    'contact.title': 'Questions and complaints',
    'contact.text':
      "Call our helpline, also to name someone who can act for you. If we don't put things right, you can complain to the Data Protection Board of India.",
  },
  hi: {
    introduction:
      '{{maker}} आपकी जानकारी का इस्तेमाल कार पहुँचाने और उसकी देखभाल के लिए करती है। इस ऐप में न विज्ञापन हैं, न ट्रैकर।',
    'account.title': 'आपका नंबर, नाम और ई-मेल',
    'account.text':
      'इनसे हम आपको साइन इन कराते हैं, आपकी बुकिंग ढूँढते हैं और सूचनाएँ भेजते हैं। ई-मेल देना ज़रूरी नहीं है। खाता मिटाने तक ये आपकी प्रोफ़ाइल में रहते हैं।',
    'documents.title': 'आपके पहचान के दस्तावेज़',
    'documents.text':
      'कार की बिक्री और रजिस्ट्रेशन के लिए ये ज़रूरी हैं। इन्हें सिर्फ़ स्टाफ़ देख सकता है, और किसने देखा यह दर्ज होता है। खाता मिटाने पर ये फ़ोटो मिट जाती हैं।',
    'location.title': 'आपकी लोकेशन',
    'location.text':
      'इसे हम तभी रखते हैं जब आप रोडसाइड मदद माँगते हैं, और {{positionDays}} दिन बाद मिटा देते हैं। पास के सर्विस सेंटर ढूँढने में भी यह काम आती है, पर तब रखी नहीं जाती।',
    'records.title': 'बिक्री, सर्विस और वारंटी के रिकॉर्ड',
    'records.text':
      'टैक्स, वारंटी क्लेम और सुरक्षा रिकॉल के लिए हम इन्हें खाता मिटने के बाद भी रखते हैं। कार्ड की जानकारी पेमेंट कंपनी को जाती है, हमें कभी नहीं।',
    'faults.title': 'ऐप में गड़बड़ होने पर',
    'faults.text':
      'ऐप हमें बताता है कि गड़बड़ से पहले कौन-सी स्क्रीन खुलीं और क्या दिक्कत आई। इस रिपोर्ट में आपकी पहचान नहीं होती, और यह {{reportDays}} दिन बाद मिट जाती है।',
    'sharing.title': 'और किसे जानकारी मिलती है',
    'sharing.text':
      'आपके डीलर, सर्विस सेंटर और रोडसाइड टीम को उतनी ही, जितनी आपकी मदद के लिए चाहिए। SMS, ई-मेल, सूचनाएँ, नक्शे और पेमेंट सँभालने वाली कंपनियों को भी।',
    'rights.title': 'आपके अधिकार',
    'rights.text':
      'प्रोफ़ाइल में आप अपनी जानकारी सुधार सकते हैं, सूचनाएँ बंद कर सकते हैं, अपना डेटा डाउनलोड कर सकते हैं, या खाता मिटाकर सहमति वापस ले सकते हैं।',
    'contact.title': 'सवाल और शिकायत',
    'contact.text':
      'हमारी हेल्पलाइन पर कॉल करें। वहीं आप अपना नॉमिनी भी बता सकते हैं। समाधान न मिले, तो भारतीय डेटा संरक्षण बोर्ड से शिकायत कर सकते हैं।',
  },
});
