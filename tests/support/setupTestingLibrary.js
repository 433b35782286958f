const { configure } = require('@testing-library/react-native');

// The first render of a screen also compiles the modules that React Native loads lazily.
configure({ asyncUtilTimeout: 15_000 });
