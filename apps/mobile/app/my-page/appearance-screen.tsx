import { Card, Screen, Segmented, Text } from '../../components/kit';
import { useMyPageText } from '../../locales/my-page';
import { useSettings } from '../../stores/settings';

export default function AppearanceScreen() {
  const t = useMyPageText();
  const settings = useSettings();
  return (
    <Screen title={t('appearance')}>
      <Card>
        <Text variant="button" role="heading">
          {t('language')}
        </Text>
        <Segmented
          options={[
            { value: 'system', label: t('system') },
            { value: 'ko', label: '한국어' },
            { value: 'en', label: 'English' },
          ]}
          value={settings.language}
          onChange={(language) => useSettings.setState({ language })}
        />
      </Card>
      <Card>
        <Text variant="button" role="heading">
          {t('theme')}
        </Text>
        <Segmented
          options={(['system', 'light', 'dark'] as const).map((value) => ({ value, label: t(value) }))}
          value={settings.theme}
          onChange={(theme) => useSettings.setState({ theme })}
        />
      </Card>
    </Screen>
  );
}
