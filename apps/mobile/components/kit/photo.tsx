import { photoAtWidth } from '@hanjeong/rules';
import { Image } from 'expo-image';
import { useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { absoluteUrl } from '../../services/api';
import { Icon, IconCircle } from './icon';
import { useColours } from './theme';

interface PhotoProps {
  url: string;
  /** In points. It also picks the size that is fetched. */
  width: number;
  height?: number;
  /** Left out when the text beside it says the same. */
  label?: string;
  radius?: number;
  fit?: 'cover' | 'contain';
  /** Shown until the photo has loaded. */
  colour?: string;
}

export function Photo({ url, width, height = width, label = '', radius, fit = 'cover', colour }: PhotoProps) {
  const { photoGround } = useColours();
  const uri = url.startsWith('/')
    ? absoluteUrl(photoAtWidth(url, PixelRatio.getPixelSizeForLayoutSize(width)))
    : url;
  // Kept by address, since list rows are recycled.
  const [failedUri, setFailedUri] = useState<string>();
  return (
    <View>
      <Image
        source={{ uri }}
        recyclingKey={url}
        alt={label}
        accessibilityLabel={label}
        accessible={label !== ''}
        contentFit={fit}
        style={{ width, height, borderRadius: radius, backgroundColor: colour ?? photoGround }}
        onError={() => setFailedUri(uri)}
        onLoad={() => setFailedUri(undefined)}
      />
      {failedUri === uri && (
        <View style={[styles.missing, { width, height }]}>
          <Icon name="image-outline" size={Math.min(48, width / 2)} colour="outline" />
        </View>
      )}
    </View>
  );
}

export function Avatar({ url, size = 40 }: { url: string | null; size?: number }) {
  return url ? (
    <Photo url={url} width={size} radius={size / 2} />
  ) : (
    <IconCircle name="person" tone="neutral" size={size} />
  );
}

const styles = StyleSheet.create({
  missing: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
