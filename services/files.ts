// SCAFFOLD
export type FileService = {
  shareImage(fileName: string, base64Png: string): Promise<void>
}
export function createNativeFileService(): FileService {
  return { shareImage: async () => {} }
}
