import { useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { FileMessage } from './file-message';

interface PictureViewProps {
  path: string;
  mediaType: string;
  base64: string;
}

export function PictureView({ path, mediaType, base64 }: PictureViewProps): ReactNode {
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
      style={styles.picture}
    />
  );
}

const styles = StyleSheet.create({ picture: { flex: 1, margin: SPACING.sm } });
