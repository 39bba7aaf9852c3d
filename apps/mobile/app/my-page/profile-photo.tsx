import { ApiError } from '@hanjeong/client';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Avatar, Button, Column, Navy, Notice, Panel, Row, useColours } from '../../components/kit';
import { useCommonText } from '../../locales/common';
import { useFormat } from '../../locales/format';
import { useMyPageText } from '../../locales/my-page';
import { api, queryClient } from '../../services/api';
import { askForCamera, useCameraDenied } from '../../services/camera';
import { openSettings } from '../../services/permissions';
import { pickPhotos, preparePhoto, uploadPhoto, useLibraryDenied } from '../../services/photos';
import { toast } from '../../services/toast';
import { CameraCapture } from './camera-capture';

const SIZE = 112;

async function savePhoto(uri: string | null) {
  const photoUrl = uri && (await uploadPhoto((await preparePhoto(uri)).uri)).url;
  await api.call('PATCH /me', { body: { photoUrl } });
  // Posts, comments and profiles all carry the photo.
  await queryClient.invalidateQueries();
}

/** The avatar and the ways to change it. A way whose permission was refused is left out. */
export function ProfilePhoto({ url }: { url: string | null }) {
  const t = useMyPageText();
  const common = useCommonText();
  const format = useFormat();
  const colours = useColours();
  const cameraDenied = useCameraDenied();
  const libraryDenied = useLibraryDenied();
  const [capturing, setCapturing] = useState(false);
  const save = useMutation({ mutationFn: savePhoto, onSuccess: () => toast.success(t('photoSaved')) });

  const take = async () => setCapturing(await askForCamera());
  const choose = async () => {
    const [uri] = await pickPhotos(1);
    if (uri) save.mutate(uri);
  };
  const keepTaken = (uri: string) => {
    setCapturing(false);
    save.mutate(uri);
  };
  const unlessSaving = (act: () => unknown) => () => void (!save.isPending && act());
  return (
    <>
      <Column align="center" accessible role="img" aria-label={t('photo')} aria-busy={save.isPending}>
        <Avatar url={save.isPending ? save.variables : url} size={SIZE} />
        {save.isPending && (
          <ActivityIndicator size="large" color={colours.green} style={StyleSheet.absoluteFill} />
        )}
      </Column>
      {save.error && (
        <Notice
          tone="danger"
          text={save.error instanceof ApiError ? format.error(save.error) : t('photoUnreadable')}
        >
          {save.error instanceof ApiError && !save.error.isFinal && (
            <Button
              label={common('retry')}
              tone="danger"
              compact
              onPress={() => save.mutate(save.variables ?? null)}
            />
          )}
        </Notice>
      )}
      {cameraDenied && libraryDenied && (
        <Notice text={t('noAccess')}>
          <Button label={common('openSettings')} tone="blue" compact onPress={openSettings} />
        </Notice>
      )}
      {(!cameraDenied || !libraryDenied || url !== null) && (
        <Panel>
          {!cameraDenied && <Row icon="camera" label={t('takePhoto')} onPress={unlessSaving(take)} />}
          {!libraryDenied && <Row icon="images" label={t('choosePhoto')} onPress={unlessSaving(choose)} />}
          {url !== null && (
            <Row
              icon="trash"
              tone="neutral"
              label={t('removePhoto')}
              onPress={unlessSaving(() => save.mutate(null))}
            />
          )}
        </Panel>
      )}
      {capturing && (
        <Navy>
          <CameraCapture onTaken={keepTaken} onClose={() => setCapturing(false)} />
        </Navy>
      )}
    </>
  );
}
