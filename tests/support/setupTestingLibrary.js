const { configure } = require('@testing-library/react-native');

// Simulated time, shorter than the age at which a position goes stale.
configure({ asyncUtilTimeout: 2_000 });
