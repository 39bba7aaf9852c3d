import { Card, CopyRow, Panel, Row, Screen } from '../../../components/kit';
import { useSafetyText } from '../../../locales/style-safety';
import { useSite } from '../../../services/api';

const RULES = [
  ['ownPhotos', 'camera-outline'],
  ['respect', 'people-outline'],
  ['noDeals', 'megaphone-outline'],
  ['enforcement', 'shield-checkmark-outline'],
] as const;

export default function RulesScreen() {
  const t = useSafetyText();
  const site = useSite();
  return (
    <Screen title={t('rules')}>
      <Panel>
        {RULES.map(([rule, icon]) => (
          <Row key={rule} icon={icon} label={t(rule)} detail={t(`${rule}Text`)} />
        ))}
      </Panel>
      {site && (
        <Card>
          <CopyRow label={t('appeal')} value={site.supportContact} />
        </Card>
      )}
    </Screen>
  );
}
