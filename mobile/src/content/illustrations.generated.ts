export const illustrations: ReadonlyMap<string, number> = new Map();
