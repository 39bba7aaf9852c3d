import { texts } from './texts';

export const useRequestText = texts('requests', {
  unconfirmed: ['아직 결과를 받지 못했어요', 'No answer yet'],
  stillWorking: [
    '요청은 접수되었고 아직 처리 중이에요. 끝나는 대로 여기에 보여 드려요.',
    'Your request arrived and is still being processed. The result will show here.',
  ],
  notCarriedOut: ['아직 처리되지 않은 요청이에요.', 'It has not gone through yet.'],
  safeToRetry: ['다시 시도해도 두 번 처리되지 않아요.', 'However often you try, it goes through only once.'],
  giveUp: ['그만두기', 'Give up'],
  wentThrough: ['요청이 처리되었어요', 'Your request went through'],
  leftOpen: ['결과를 확인하지 못한 요청이 있어요', 'A request was left unconfirmed'],
  leftOpenHint: [
    '앱이 닫히기 전에 답을 받지 못했어요. 확인만 하고, 다시 보내지는 않아요.',
    'The app closed before the answer came. Checking does not send it again.',
  ],
  check: ['확인하기', 'Check it'],
  later: ['나중에', 'Later'],
});
