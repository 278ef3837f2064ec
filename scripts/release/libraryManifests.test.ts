import path from 'node:path';
import { listLibraryManifests } from './libraryManifests';

it('finds the manifests of both Expo modules and React Native libraries', () => {
  const expectedPaths = ['expo-file-system', 'react-native-blob-util'].map((name) =>
    path.resolve('node_modules', name, 'android/src/main/AndroidManifest.xml'),
  );

  expect(listLibraryManifests()).toEqual(expect.arrayContaining(expectedPaths));
});
