import { Text } from '@mantine/core';
import { ImportPanel } from '../kit/import-panel.tsx';
import { say } from '../kit/language.ts';

export function ReleaseImport() {
  return (
    <>
      <Text maw={900}>
        {say(
          '시간대가 없는 시각은 한국 시간입니다. 모델번호로 상품을 찾고, 없으면 새로 만듭니다. 기존 발매의 일정을 바꾸려면 발매 ID 열을 넣으세요.',
          'Times without a zone are KST. Rows find their product by model number, or add it. To move a release that exists, give its release ID.',
        )}
      </Text>
      <ImportPanel operation="POST /staff/releases/import" refetches={['GET /staff/releases']} />
    </>
  );
}
