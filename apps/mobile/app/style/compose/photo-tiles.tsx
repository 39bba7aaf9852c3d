import { MAX_POST_PHOTOS } from '@hanjeong/rules';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import {
  Button,
  Column,
  Icon,
  IconButton,
  Inline,
  Notice,
  Photo,
  ProgressBar,
  Text,
  themedStyles,
  Touchable,
  useAppWidth,
} from '../../../components/kit';
import { GUTTER, RADIUS, SPACE } from '../../../constants/theme';
import { useCommonText } from '../../../locales/common';
import { useComposeText } from '../../../locales/style-compose';
import { openSettings } from '../../../services/permissions';
import { useLibraryDenied } from '../../../services/photos';
import { usePublishing } from './draft';
import { changePhotos, type useDraftPhotos } from './draft-photos';

const COLUMNS = 4;

type PhotoTilesProps = ReturnType<typeof useDraftPhotos> & { locked: boolean };

function PhotoTools({ index, count }: { index: number; count: number }) {
  const t = useComposeText();
  const styles = useStyles();
  const moveTo = (place: number | null) =>
    void changePhotos((photos) => {
      const reordered = [...photos];
      const moved = reordered.splice(index, 1);
      if (place !== null) reordered.splice(place, 0, ...moved);
      return reordered;
    });
  return (
    <Inline gap="xs" style={styles.tools}>
      <Text variant="cardTitle" grow>
        {t('photoNumber', { number: index + 1 })}
      </Text>
      <IconButton
        icon="arrow-back"
        size={20}
        label={t('moveEarlier')}
        disabled={index === 0}
        onPress={() => moveTo(index - 1)}
      />
      <IconButton
        icon="arrow-forward"
        size={20}
        label={t('moveLater')}
        disabled={index === count - 1}
        onPress={() => moveTo(index + 1)}
      />
      <IconButton
        icon="trash-outline"
        size={20}
        colour="danger"
        label={t('removePhoto')}
        onPress={() => moveTo(null)}
      />
    </Inline>
  );
}

export function PhotoTiles({ photos, adding, add, locked }: PhotoTilesProps) {
  const t = useComposeText();
  const common = useCommonText();
  const styles = useStyles();
  const denied = useLibraryDenied();
  const uploading = usePublishing((state) => state.uploading);
  const [chosenName, setChosenName] = useState<string | null>(null);
  const chosen = locked ? -1 : photos.findIndex(({ name }) => name === chosenName);
  const innerWidth = useAppWidth() - 2 * GUTTER;
  const width = Math.floor((innerWidth - (COLUMNS - 1) * SPACE.s) / COLUMNS);
  const tile = { width, height: width * 1.25 };

  return (
    <Column gap="s">
      <Inline wrap>
        {photos.map(({ name, uri, url }, index) => (
          <Touchable
            key={name}
            aria-label={t(url ? 'uploaded' : 'photoNumber', { number: index + 1 })}
            onPress={() => setChosenName(index === chosen ? null : name)}
            style={tile}
          >
            {uri && <Photo url={uri} {...tile} radius={RADIUS.field} />}
            {index === chosen && <View style={[styles.ring, tile]} />}
            <Inline gap="xs" style={styles.number}>
              <Text variant="badge" colour="onScrim" figures>
                {index + 1}
              </Text>
              {url && <Icon name="checkmark" size={12} colour="onScrim" />}
            </Inline>
            {uploading?.name === name && !url && (
              <View style={styles.progress}>
                <ProgressBar fraction={uploading.fraction} label={t('uploading', { number: index + 1 })} />
              </View>
            )}
          </Touchable>
        ))}
        {!denied && photos.length < MAX_POST_PHOTOS && (
          <Touchable
            aria-label={t('addPhotos')}
            disabled={adding || locked}
            onPress={add}
            style={[styles.add, tile, photos.length === 0 && { width: innerWidth, height: 140 }]}
          >
            {adding ? (
              <ActivityIndicator aria-label={common('loading')} />
            ) : (
              <Icon name="images-outline" size={28} colour="green" />
            )}
            <Text variant="chip" colour="green" align="center" maxFontSizeMultiplier={1.2}>
              {t('addPhotos')}
            </Text>
          </Touchable>
        )}
      </Inline>
      {chosen >= 0 && <PhotoTools index={chosen} count={photos.length} />}
      {chosen < 0 && photos.length > 0 && (
        <Text variant="caption" colour="secondary">
          {t('photosHint')}
        </Text>
      )}
      {denied && (
        <Notice icon="lock-closed" title={t('deniedTitle')} text={t('deniedText')}>
          <Button label={common('openSettings')} tone="blue" compact onPress={openSettings} />
        </Notice>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  ring: { position: 'absolute', borderWidth: 3, borderColor: colours.green, borderRadius: RADIUS.field },
  number: {
    position: 'absolute',
    top: 6,
    left: 6,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colours.scrim,
  },
  progress: { position: 'absolute', left: 6, right: 6, bottom: SPACE.s },
  add: {
    gap: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colours.green,
    borderRadius: RADIUS.field,
    backgroundColor: colours.card,
  },
  tools: { paddingLeft: SPACE.m, borderRadius: RADIUS.field, backgroundColor: colours.card },
}));
