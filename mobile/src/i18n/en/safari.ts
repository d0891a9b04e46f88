export const safari = {};
