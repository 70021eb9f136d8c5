import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';

/** Holds the user's photos, and is deleted at sign-out. */
export const PHOTO_DIRECTORY = `${CachesDirectoryPath}/photos`;
