import { CATEGORIES, CATEGORY_NAMES, CATEGORY_SIZE_RUNS, SIZE_RUNS, type Category } from '@hanjeong/rules';
import { Card, Chip, Chips, Screen, SectionHeading, Text } from '../../components/kit';
import { useShopText } from '../../locales/shop';
import { setMySize, useMySize } from '../../stores/my-size';
import { useLanguage } from '../../stores/settings';

/** A category's main run. Women's and big kids' shoe sizes lie within the men's. */
const sizesOf = (category: Category) =>
  SIZE_RUNS[CATEGORY_SIZE_RUNS[category].find((run) => run !== 'one') ?? 'one'];

function SizeCard({ category }: { category: Category }) {
  const t = useShopText();
  const name = CATEGORY_NAMES[category][useLanguage()];
  const saved = useMySize(category);
  return (
    <Card>
      <SectionHeading
        title={name}
        trailing={
          <Text variant="cardTitle" colour={saved ? 'green' : 'secondary'}>
            {saved ?? t('notSet')}
          </Text>
        }
      />
      <Chips columns={4}>
        {sizesOf(category).map((size) => (
          <Chip
            key={size}
            label={size}
            aria-label={`${name} ${size}`}
            chosen={size === saved}
            onPress={() => setMySize(category, size === saved ? undefined : size)}
          />
        ))}
      </Chips>
    </Card>
  );
}

export default function MySizesScreen() {
  const t = useShopText();
  return (
    <Screen title={t('mySizes')}>
      <Text colour="secondary">{t('mySizesHint')}</Text>
      {CATEGORIES.filter((category) => sizesOf(category).length > 1).map((category) => (
        <SizeCard key={category} category={category} />
      ))}
    </Screen>
  );
}
