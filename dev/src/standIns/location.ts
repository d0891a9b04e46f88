export const standInLocation = {};
