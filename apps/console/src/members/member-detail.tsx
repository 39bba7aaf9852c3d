import type { User } from '@hanjeong/contract';
import { holdsRole, STAFF_ROLES, TRADE_STATUS_NAMES, writtenPhone, type StaffRole } from '@hanjeong/rules';
import { Anchor, Button, Checkbox, Group, SimpleGrid, Text } from '@mantine/core';
import { useState } from 'react';
import { Link, useParams } from 'react-router';
import { showSuccess, usePages, useRead, useWrite } from '../kit/api.ts';
import { Section } from '../kit/facts.tsx';
import { dateTime, language, nameOf, say, won } from '../kit/language.ts';
import { PagedTable } from '../kit/paged-table.tsx';
import { PageState } from '../kit/read-state.tsx';
import { ROLE_NAMES } from './role-names.ts';
import { SellerStanding } from './seller-standing.tsx';

function Roles({ member: { id, roles: saved } }: { member: User }) {
  const [roles, setRoles] = useState(saved);
  const save = useWrite('PUT /staff/members/:id/roles', {
    refetches: ['GET /staff/members/:id', 'GET /staff/members', 'GET /me'],
    onSuccess: () => showSuccess(say('권한을 저장했습니다.', 'The roles are saved.')),
  });
  return (
    <>
      <Checkbox.Group
        label={say('운영 권한', 'Staff roles')}
        value={roles}
        onChange={(chosen: string[]) => setRoles(chosen as StaffRole[])}
      >
        <Group mt="xs">
          {STAFF_ROLES.map((role) => (
            <Checkbox key={role} value={role} label={ROLE_NAMES[role]} />
          ))}
        </Group>
      </Checkbox.Group>
      <Group>
        <Button loading={save.isPending} onClick={() => save.mutate({ params: { id }, body: { roles } })}>
          {say('권한 저장', 'Save roles')}
        </Button>
      </Group>
    </>
  );
}

function Trades({ userId }: { userId: string }) {
  return (
    <PagedTable
      pages={usePages('GET /staff/trades', { query: { userId } })}
      empty={say('거래가 없습니다.', 'No trades.')}
      columns={[
        [
          say('거래 번호', 'Trade'),
          ({ id, number }) => (
            <Anchor component={Link} to={`/trades/${id}`} size="sm">
              {number}
            </Anchor>
          ),
        ],
        [
          say('구분', 'Side'),
          ({ buyer }) => (buyer.id === userId ? say('구매', 'Bought') : say('판매', 'Sold')),
        ],
        [say('상품', 'Product'), ({ product, size }) => `${nameOf(product)} / ${size}`],
        [say('가격', 'Price'), ({ price }) => won(price)],
        [say('상태', 'Status'), ({ status }) => TRADE_STATUS_NAMES[status][language]],
        [
          say('페널티', 'Penalty'),
          ({ penalized, seller }) => (penalized && seller.id === userId ? '+1' : ''),
        ],
        [say('체결', 'Matched'), ({ createdAt }) => dateTime(createdAt)],
      ]}
    />
  );
}

export function MemberDetail() {
  const { id = '' } = useParams();
  const ownRoles = useRead('GET /me', {}).data?.roles ?? [];
  const { data: member, error } = useRead('GET /staff/members/:id', { params: { id } });
  if (!member) return <PageState error={error} />;
  const { nickname, email, phone, createdAt, deletedAt } = member;
  return (
    <>
      <SimpleGrid cols={2}>
        <Section title={deletedAt ? say('탈퇴한 회원', 'Deleted member') : nickname}>
          <Text>{phone ? writtenPhone(phone) : email}</Text>
          <Text>
            {say('가입', 'Joined')} {dateTime(createdAt)}
            {deletedAt && ` · ${say('탈퇴', 'Deleted')} ${dateTime(deletedAt)}`}
          </Text>
          {!deletedAt && holdsRole(ownRoles, ['admin']) && <Roles key={id} member={member} />}
        </Section>
        <SellerStanding id={id} mayWaive={holdsRole(ownRoles, ['operations'])} />
      </SimpleGrid>
      <Trades userId={id} />
    </>
  );
}
