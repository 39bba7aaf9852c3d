import { Band, Column, Loaded, Row, Text, TextButton, Toggle } from '../../components/kit';
import { useFormat } from '../../locales/format';
import { useReleaseText } from '../../locales/releases';
import { usePages, useWrite } from '../../services/api';

export function FollowedBrands() {
  const t = useReleaseText();
  const format = useFormat();
  const brands = usePages('GET /me/followed-brands', {});
  const change = useWrite('PUT /me/followed-brands/:id', {
    refetches: ['GET /me/followed-brands/:id'],
    onSuccess: () => brands.refetch(),
  });
  const leavingId = change.isPending ? change.variables.params.id : null;
  return (
    <Band bleed title={t('followedBrands')}>
      <Loaded query={{ ...brands, data: brands.first && brands.items }}>
        {(items) => (
          <Column pad={items.length === 0 ? 'sides' : undefined}>
            {items.length === 0 && <Text colour="secondary">{t('noFollowedBrands')}</Text>}
            {items.map(({ id, ...names }) => (
              <Row
                key={id}
                label={format.name(names)}
                trailing={
                  <Toggle
                    label={format.name(names)}
                    value={id !== leavingId}
                    onChange={(following) => change.mutate({ params: { id }, body: { following } })}
                  />
                }
              />
            ))}
            {brands.hasNextPage && <TextButton label={t('moreBrands')} onPress={brands.loadMore} />}
          </Column>
        )}
      </Loaded>
    </Band>
  );
}
