import { Directory, Paths } from 'expo-file-system';

export async function deleteCacheDirectory(name: string): Promise<void> {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}
