module.exports = {
  dependencies: {
    // Android uses the foreground service of react-native-notify-kit instead.
    "react-native-background-actions": { platforms: { android: null } },
    // An optional dependency of react-native-sortables. The app's haptics use expo-haptics.
    "react-native-haptic-feedback": { platforms: { android: null, ios: null } },
  },
};
