import { Alert, Button, Group, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { usePages, useWrite } from '../kit/api.ts';
import { date, say } from '../kit/language.ts';
import { PagedTable } from '../kit/paged-table.tsx';

const useHolidays = () => usePages('GET /staff/holidays', { query: { limit: 100 } });

export function HolidayWarning() {
  const { first } = useHolidays();
  if (!first?.runningOut) return null;
  const lastDay = first.lastDay ?? '-';
  return (
    <Alert color="orange">
      {say(
        `공휴일 표가 ${lastDay}에 끝납니다. 빠른배송 도착일이 틀리지 않도록 다음 공휴일을 추가하세요.`,
        `The holiday table ends on ${lastDay}. Add the next holidays, or promised dates will be wrong.`,
      )}
    </Alert>
  );
}

export function Holidays() {
  const form = useForm({ initialValues: { day: '', name: '' } });
  const refetches = ['GET /staff/holidays' as const];
  const add = useWrite('PUT /staff/holidays/:day', { refetches, onSuccess: form.reset });
  const remove = useWrite('DELETE /staff/holidays/:day', { refetches });
  return (
    <>
      <HolidayWarning />
      <Text>
        {say(
          '일요일과 아래 날짜에는 출고와 배송을 하지 않습니다.',
          'Nothing ships or arrives on Sundays or on these days.',
        )}
      </Text>
      <form onSubmit={form.onSubmit(({ day, name }) => add.mutate({ params: { day }, body: { name } }))}>
        <Group align="end">
          <TextInput required type="date" label={say('날짜', 'Date')} {...form.getInputProps('day')} />
          <TextInput required maxLength={50} label={say('이름', 'Name')} {...form.getInputProps('name')} />
          <Button type="submit" loading={add.isPending}>
            {say('추가', 'Add')}
          </Button>
        </Group>
      </form>
      <PagedTable
        pages={useHolidays()}
        columns={[
          [say('날짜', 'Date'), ({ id }) => date(id)],
          [say('이름', 'Name'), ({ name }) => name],
        ]}
        actions={({ id }) => [[say('삭제', 'Remove'), () => remove.mutate({ params: { day: id } })]]}
      />
    </>
  );
}
