export const printer = {}
