export const standInPhotos = {};
