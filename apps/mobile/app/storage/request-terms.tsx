import type { Address } from '@hanjeong/contract';
import { DAILY_STORAGE_FEE, FREE_STORAGE_DAYS, RETURN_SHIPPING_FEE } from '@hanjeong/rules';
import { Card, Figure, Panel, Row, SectionHeading, Text } from '../../components/kit';
import { useFormat } from '../../locales/format';
import { useStorageText } from '../../locales/storage';
import { useAppNavigation } from '../../services/navigation';
import { BenefitsNotice } from './benefits-notice';

export function RequestTerms({ address }: { address: Address | undefined }) {
  const t = useStorageText();
  const format = useFormat();
  const navigation = useAppNavigation();
  return (
    <>
      <Card edge="green">
        <SectionHeading title={t('terms')} />
        <Figure
          label={t('freePeriod')}
          value={t('freePeriodValue', { days: FREE_STORAGE_DAYS })}
          colour="green"
        />
        <Figure label={t('afterwards')} value={t('perDay', { fee: format.won(DAILY_STORAGE_FEE) })} />
        <Figure label={t('returnShipping')} value={t('perUnit', { fee: format.won(RETURN_SHIPPING_FEE) })} />
        <Text variant="caption" colour="secondary">
          {t('termsNote')}
        </Text>
      </Card>
      <Panel>
        <Row
          icon="location-outline"
          label={t('returnAddress')}
          detail={address ? `${address.line1} ${address.line2}` : t('addAddress')}
          onPress={() => navigation.navigate(address ? 'Addresses' : 'AddressForm')}
        />
      </Panel>
      <BenefitsNotice />
    </>
  );
}
