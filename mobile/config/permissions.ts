import type { Localized } from '@vos/domain/values/language';

const englishTexts = {
  NSCameraUsageDescription: 'To photograph the documents needed for your booking.',
  NSPhotoLibraryUsageDescription: 'To choose a photo of a document needed for your booking.',
  NSLocationWhenInUseUsageDescription:
    'To send roadside help to where you are, and to list the nearest service centres.',
  // Needed only before iOS 17, whose new-event dialog takes no permission.
  NSCalendarsUsageDescription: 'To add your service appointment to your calendar.',
};

/** The reasons in iOS's permission dialogs. Android's dialogs take no text from an app. */
export const PERMISSION_TEXTS: Localized<typeof englishTexts> = {
  en: englishTexts,
  hi: {
    NSCameraUsageDescription: 'आपकी बुकिंग के ज़रूरी दस्तावेज़ों की फ़ोटो लेने के लिए।',
    NSPhotoLibraryUsageDescription: 'आपकी बुकिंग के ज़रूरी दस्तावेज़ की फ़ोटो चुनने के लिए।',
    NSLocationWhenInUseUsageDescription:
      'आपकी जगह पर रोडसाइड सहायता भेजने और पास के सर्विस सेंटर दिखाने के लिए।',
    NSCalendarsUsageDescription: 'आपका सर्विस अपॉइंटमेंट कैलेंडर में जोड़ने के लिए।',
  },
};

/**
 * Permissions that libraries or Expo's template declare and the app does not use.
 * WRITE_EXTERNAL_STORAGE stays: before Android 10, expo-image-picker opens no camera without it.
 */
export const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_CALENDAR',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_CALENDAR',
];
