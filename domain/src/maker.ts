/** The maker's identity, shared by the app, its store configuration and the server. */
export const maker = {
  name: { en: 'Tarang Motors', hi: 'तरंग मोटर्स' },
  accent: { light: '#0B5566', dark: '#7CCFDE' },
  helpline: '18000000000',
  /** The Android package name and the iOS bundle identifier. */
  appId: 'com.example.tarang',
  /** The number that App Store Connect gives the app. */
  appStoreId: '0000000000',
  /** Deep links are `<linkScheme>://<screen>/<id>`. */
  linkScheme: 'tarang',
  /** Paint colours by their catalogue name in lower case. */
  paints: {
    'monsoon blue': '#27567F',
    'kutch white': '#EDEBE6',
    'deccan grey': '#6A6F76',
    'nilgiri green': '#2F5D4E',
    'thar copper': '#AE6236',
  },
};
