import { useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { FileMessage } from './file-message';

interface ImageViewProps {
  path: string;
  mediaType: string;
  base64: string;
}

export function ImageView({ path, mediaType, base64 }: ImageViewProps): ReactNode {
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return <FileMessage message="This picture can’t be shown, but your program can read it." />;
  }
  return (
    <Image
      accessible
      aria-label={`Picture ${path}`}
      source={{ uri: `data:${mediaType};base64,${base64}` }}
      resizeMode="contain"
      resizeMethod="resize"
      onError={() => setHasFailed(true)}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({ image: { flex: 1, margin: SPACING.sm } });
