import { FIT_NAMES, FITS } from '@hanjeong/rules';
import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import {
  Button,
  Checkbox,
  Chip,
  Chips,
  Column,
  Inline,
  Photo,
  Text,
  TextButton,
  useAppWidth,
} from '../../../components/kit';
import { Sheet } from '../../../components/kit/sheet';
import { GUTTER, RADIUS, TOUCH_TARGET } from '../../../constants/theme';
import { useCommonText } from '../../../locales/common';
import { useFormat } from '../../../locales/format';
import { useComposeText } from '../../../locales/style-compose';
import { usePages } from '../../../services/api';
import { PinDot } from '../post/price-tag';
import { pinnedPhotoIndex, type EditedPhoto, type EditedTag } from './tags';

const PREVIEW_HEIGHT = 280;

interface TagProps {
  tag: EditedTag;
  onChange: (tag: EditedTag) => void;
}

function PurchaseChoice({ tag, onChange }: TagProps) {
  const t = useComposeText();
  const { language } = useFormat();
  const [latest] = usePages('GET /style/purchases', { query: { productId: tag.product.id, limit: 1 } }).items;
  const { purchase } = tag;
  const size = purchase?.size ?? latest?.size;
  if (size === undefined) return null;
  return (
    <Column>
      <Checkbox
        label={t('markPurchase', { size })}
        value={purchase !== null}
        onChange={(marked) => onChange({ ...tag, purchase: marked ? { size, fit: null } : null })}
      />
      {purchase && (
        <Chips>
          {FITS.map((fit) => (
            <Chip
              key={fit}
              label={FIT_NAMES[fit][language]}
              chosen={purchase.fit === fit}
              onPress={() => onChange({ ...tag, purchase: { size, fit: purchase.fit === fit ? null : fit } })}
            />
          ))}
        </Chips>
      )}
    </Column>
  );
}

function PinChoice({ tag, photos, onChange }: TagProps & { photos: EditedPhoto[] }) {
  const t = useComposeText();
  const innerWidth = useAppWidth() - 2 * GUTTER;
  const pinnedAt = pinnedPhotoIndex(tag, photos);
  const [shown, setShown] = useState(Math.max(0, pinnedAt));
  const photo = photos[shown];
  if (!photo?.uri) return null;
  const scale = Math.min(innerWidth / photo.width, PREVIEW_HEIGHT / photo.height);
  const [width, height] = [photo.width * scale, photo.height * scale];
  const share = (part: number, whole: number) => Math.min(1, Math.max(0, part / whole));
  const pinAt = (x: number, y: number) => onChange({ ...tag, pin: { photoName: photo.name, x, y } });
  // The responder's events carry a position on every platform, which a press does not on the web.
  const place = ({ nativeEvent }: GestureResponderEvent) =>
    pinAt(share(nativeEvent.locationX, width), share(nativeEvent.locationY, height));

  return (
    <Column gap="xs">
      <Inline style={styles.hint}>
        <Text colour="secondary" grow>
          {t('pinHint')}
        </Text>
        {pinnedAt >= 0 && <TextButton label={t('unpin')} onPress={() => onChange({ ...tag, pin: null })} />}
      </Inline>
      <View
        accessible
        role="button"
        aria-label={t('pinHere')}
        onAccessibilityTap={() => pinAt(0.5, 0.5)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={place}
        style={styles.preview}
      >
        <Photo url={photo.uri} width={width} height={height} radius={RADIUS.field} />
        {tag.pin && pinnedAt === shown && <PinDot x={tag.pin.x * width} y={tag.pin.y * height} />}
      </View>
      {photos.length > 1 && (
        <Column align="center">
          <Chips>
            {photos.map(({ name }, index) => (
              <Chip
                key={name}
                label={String(index + 1)}
                aria-label={t('photoNumber', { number: index + 1 })}
                chosen={index === shown}
                onPress={() => setShown(index)}
              />
            ))}
          </Chips>
        </Column>
      )}
    </Column>
  );
}

export function TagSheet({
  photos,
  onClose,
  ...props
}: TagProps & { photos: EditedPhoto[]; onClose: () => void }) {
  const t = useComposeText();
  const common = useCommonText();
  const format = useFormat();
  return (
    <Sheet
      title={t('tagOptions')}
      onClose={onClose}
      footer={<Button label={common('done')} onPress={onClose} />}
    >
      <Text variant="cardTitle">{format.name(props.tag.product)}</Text>
      <PurchaseChoice {...props} />
      <PinChoice {...props} photos={photos} />
      {photos.length === 0 && <Text colour="secondary">{t('needPhoto')}</Text>}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hint: { minHeight: TOUCH_TARGET },
  preview: { alignSelf: 'center', pointerEvents: 'box-only' },
});
