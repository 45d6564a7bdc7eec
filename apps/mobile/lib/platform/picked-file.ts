import { File } from 'expo-file-system';
import type { ImagePickerAsset } from 'expo-image-picker';

export const pickedFile = ({ uri }: ImagePickerAsset): Pick<Blob, 'size' | 'arrayBuffer'> => new File(uri);
