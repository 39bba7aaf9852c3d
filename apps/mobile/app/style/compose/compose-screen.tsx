import { MAX_POST_PHOTOS, wordRefusal } from '@hanjeong/rules';
import { useEffect, useState } from 'react';
import {
  Button,
  Checkbox,
  Column,
  confirm,
  IconButton,
  Inline,
  Notice,
  Screen,
  Text,
  TextButton,
} from '../../../components/kit';
import { useCommonText } from '../../../locales/common';
import { useStyleText } from '../../../locales/style';
import { useComposeText } from '../../../locales/style-compose';
import { api, showFailure, useRead } from '../../../services/api';
import { useAppNavigation, type ScreenProps } from '../../../services/navigation';
import { useHydrated } from '../../../stores/device-store';
import { useLanguage } from '../../../stores/settings';
import { hasContent, useDraft, usePublishing } from './draft';
import { clearDraft, useDraftPhotos } from './draft-photos';
import { PhotoTiles } from './photo-tiles';
import { CountedHeading, isCaptionTooLong, PostFields } from './post-fields';
import { publishDraft } from './publish-draft';
import { withProduct } from './tags';

async function tagProduct(id: string) {
  const product = await api.call('GET /products/:id', { params: { id } });
  if (!useDraft.getState().unanswered)
    await useDraft.setState(({ tags }) => ({ tags: withProduct(tags, product) }));
}

function Composer({ productId }: { productId?: string }) {
  const t = useComposeText();
  const style = useStyleText();
  const common = useCommonText();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const draft = useDraft();
  const library = useDraftPhotos();
  const busy = usePublishing((state) => state.busy);
  const failure = usePublishing((state) => state.failure);
  const standing = useRead('GET /me/style', {}).data;
  const [tried, setTried] = useState(false);
  useEffect(() => void (productId && tagProduct(productId).catch(showFailure)), [productId]);

  const locked = busy || draft.unanswered !== null;
  const asksTerms = standing?.termsAccepted === false;
  const lack =
    draft.photos.length === 0 ? 'needPhoto' : asksTerms && !draft.termsAccepted ? 'needRules' : null;

  async function publish() {
    setTried(true);
    if (lack || !(await publishDraft())) return;
    setTried(false);
    if (navigation.isFocused()) navigation.goBack();
  }

  async function discard() {
    const question = {
      title: t('discardTitle'),
      confirmLabel: common('discard'),
      cancelLabel: common('keepEditing'),
    };
    if (await confirm({ ...question, tone: 'danger' })) await clearDraft();
  }

  const footer = (
    <>
      {draft.interrupted && !busy && (
        <Notice
          tone="warning"
          title={t('failedTitle')}
          text={[failure, t(draft.unanswered ? 'unanswered' : 'draftKept')].filter(Boolean).join('\n')}
        />
      )}
      {asksTerms && (
        <Inline>
          <Column grow>
            <Checkbox
              label={t('acceptRules')}
              value={draft.termsAccepted}
              onChange={(termsAccepted) => void useDraft.setState({ termsAccepted })}
            />
          </Column>
          <TextButton label={t('readRules')} onPress={() => navigation.navigate('CommunityRules')} />
        </Inline>
      )}
      {tried && lack && (
        <Text colour="danger" role="alert">
          {t(lack)}
        </Text>
      )}
      <Button
        label={draft.interrupted ? common('retry') : t('publish')}
        busy={busy}
        disabled={library.adding || isCaptionTooLong(draft.caption) || standing?.suspended}
        onPress={() => void publish()}
      />
    </>
  );

  return (
    <Screen
      title={style('compose')}
      actions={
        hasContent(draft) && (
          <IconButton
            icon="trash-outline"
            size={22}
            label={t('discardDraft')}
            disabled={busy}
            onPress={() => void discard()}
          />
        )
      }
      footer={footer}
    >
      {standing?.suspended && <Notice tone="danger" text={wordRefusal(language, 'style_suspended', {})} />}
      <CountedHeading title={t('photos')} count={draft.photos.length} max={MAX_POST_PHOTOS} />
      <PhotoTiles {...library} locked={locked} />
      <PostFields
        caption={draft.caption}
        tags={draft.tags}
        photos={library.photos}
        locked={locked}
        onChange={(change) => void useDraft.setState(change)}
      />
    </Screen>
  );
}

export default function ComposeScreen({ route: { params } }: ScreenProps<'Compose'>) {
  return useHydrated(useDraft) && <Composer productId={params?.productId} />;
}
