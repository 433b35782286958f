module.exports = {
  dependencies: {
    // iOS allows serial Bluetooth only with MFi accessories, and this module crashes there unless
    // Info.plist lists their protocols.
    'react-native-bluetooth-classic': { platforms: { ios: null } },
    // Android uses modules/android-sockets.
    'react-native-tcp-socket': { platforms: { android: null } },
  },
};
