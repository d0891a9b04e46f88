export const fakePushChannel = {};
