// SCAFFOLD
export function createFakeFileService() {
  return { shareImage: jest.fn(async () => {}) }
}
