export const standInMotion = {};
