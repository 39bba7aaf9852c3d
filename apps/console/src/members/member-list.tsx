import { writtenPhone } from '@hanjeong/rules';
import { Anchor, Checkbox, Group, TextInput } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { useState } from 'react';
import { Link } from 'react-router';
import { usePages } from '../kit/api.ts';
import { dateTime, say } from '../kit/language.ts';
import { PagedTable } from '../kit/paged-table.tsx';
import { ROLE_NAMES } from './role-names.ts';

export function MemberList() {
  const [typed, setTyped] = useState('');
  const [q] = useDebouncedValue(typed, 250);
  const [staffOnly, setStaffOnly] = useState(false);
  return (
    <>
      <Group align="flex-end">
        <TextInput
          label={say('닉네임, 이메일, 휴대폰 번호 또는 ID', 'Nickname, email, phone or id')}
          w={400}
          maxLength={254}
          value={typed}
          onChange={({ target }) => setTyped(target.value)}
        />
        <Checkbox
          mb="xs"
          label={say('운영진만', 'Staff only')}
          checked={staffOnly}
          onChange={({ target }) => setStaffOnly(target.checked)}
        />
      </Group>
      <PagedTable
        pages={usePages('GET /staff/members', { query: { q, staffOnly } }, { keepPrevious: true })}
        empty={say('일치하는 회원이 없습니다.', 'No member matches.')}
        columns={[
          [
            say('닉네임', 'Nickname'),
            ({ id, nickname }) => (
              <Anchor component={Link} to={`/members/${id}`} size="sm">
                {nickname}
              </Anchor>
            ),
          ],
          [say('연락처', 'Contact'), ({ email, phone }) => (phone ? writtenPhone(phone) : email)],
          [say('페널티', 'Points'), ({ penaltyPoints }) => penaltyPoints],
          [say('권한', 'Roles'), ({ roles }) => roles.map((role) => ROLE_NAMES[role]).join(', ')],
          [say('가입', 'Joined'), ({ createdAt }) => dateTime(createdAt)],
        ]}
      />
    </>
  );
}
