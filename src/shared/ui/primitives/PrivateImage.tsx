import { Image, type ImageProps } from 'expo-image';

/** Shows an account's file. It stays out of expo-image's disk cache, which outlives a deleted account. */
export function PrivateImage(props: Omit<ImageProps, 'cachePolicy'>) {
  return <Image {...props} cachePolicy="memory" />;
}
