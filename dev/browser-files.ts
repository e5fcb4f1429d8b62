// SCAFFOLD
import type { FileService } from "@/services/files"
export function createBrowserFileService(): FileService {
  return { shareImage: async () => {} }
}
