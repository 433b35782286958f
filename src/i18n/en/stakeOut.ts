export const stakeOutTexts = {};
