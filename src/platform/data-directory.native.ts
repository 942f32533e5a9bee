import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** On iOS the Files app can see and delete everything in Documents. On Android it is private. */
export function dataDirectory(): Directory {
  return Platform.OS === 'ios'
    ? new Directory(Paths.document.parentDirectory, 'Library', 'Application Support', 'data')
    : new Directory(Paths.document, 'data');
}
