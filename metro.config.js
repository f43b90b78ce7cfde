// Expo finds this file from mobile/, dev/browser and dev/phone, and merges it over its defaults.
export default {
  transformer: {
    // A module is evaluated on first use, so launch does not pay for screens that are not open.
    getTransformOptions: async () => ({
      transform: { experimentalImportSupport: true, inlineRequires: true },
    }),
  },
};
