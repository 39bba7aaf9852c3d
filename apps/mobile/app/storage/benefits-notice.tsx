import { STORAGE_SELLER_RATE } from '@hanjeong/rules';
import { Notice } from '../../components/kit';
import { useStorageText } from '../../locales/storage';
import { useMe } from '../../services/api';

/** Tells those who are not storage sellers yet what they would get, and how. */
export function BenefitsNotice() {
  const t = useStorageText();
  if (useMe().data?.isStorageSeller !== false) return null;
  return (
    <Notice
      icon="cube"
      title={t('benefitsTitle')}
      text={`${t('benefits', { rate: STORAGE_SELLER_RATE / 10 })} ${t('howToJoin')}`}
    />
  );
}
