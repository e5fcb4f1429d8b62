export const measurements = {}
