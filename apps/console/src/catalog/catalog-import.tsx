import { Tabs } from '@mantine/core';
import { ImportPanel } from '../kit/import-panel.tsx';
import { say } from '../kit/language.ts';

export function CatalogImport() {
  return (
    <Tabs defaultValue="products" keepMounted={false}>
      <Tabs.List mb="md">
        <Tabs.Tab value="products">{say('상품', 'Products')}</Tabs.Tab>
        <Tabs.Tab value="brands">{say('브랜드', 'Brands')}</Tabs.Tab>
      </Tabs.List>
      <Tabs.Panel value="products">
        <ImportPanel
          takesPhotos
          operation="POST /staff/products/import"
          refetches={['GET /staff/products', 'GET /staff/brands']}
        />
      </Tabs.Panel>
      <Tabs.Panel value="brands">
        <ImportPanel operation="POST /staff/brands/import" refetches={['GET /staff/brands']} />
      </Tabs.Panel>
    </Tabs>
  );
}
