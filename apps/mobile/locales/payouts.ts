import { texts } from './texts';

export const usePayoutText = texts('payouts', {
  account: ['정산 계좌', 'Payout account'],
  accountHint: [
    '판매 대금을 받을 본인 명의 계좌를 등록해 주세요.',
    'Your sales are paid into this account. It must be in your own name.',
  ],
  verified: ['인증 완료', 'Verified'],
  unverified: ['확인 중', 'Being checked'],
  unverifiedHint: [
    '담당자가 계좌를 확인하고 있어요. 확인이 끝나면 판매할 수 있어요.',
    'Our staff are checking this account. You can sell once it is verified.',
  ],
  saved: ['정산 계좌를 등록했어요', 'Payout account saved'],
  change: ['계좌 변경', 'Change account'],
  bank: ['은행', 'Bank'],
  chooseBank: ['은행 선택', 'Choose a bank'],
  noBank: ['은행을 선택해 주세요.', 'Choose your bank.'],
  number: ['계좌번호', 'Account number'],
  badNumber: ['숫자 9~16자리를 입력해 주세요.', 'Enter 9 to 16 digits.'],
  holder: ['예금주', 'Account holder'],
  badHolder: ['예금주 이름을 입력해 주세요.', 'Enter the holder’s name.'],

  payouts: ['정산 내역', 'Payouts'],
  pending: ['정산 예정', 'To be paid'],
  owed: ['미납 금액', 'You owe'],
  owedHistory: ['미납 내역', 'Amounts owed'],
  owedHint: [
    '다음 정산금에서 차감돼요. 지금 카드로 낼 수도 있어요.',
    'It comes off your next payout, or you can pay it now by card.',
  ],
  pay: ['{{amount}} 납부', 'Pay {{amount}}'],
  payQuestion: ['{{card}} 카드로 {{amount}}을 낼까요?', 'Pay {{amount}} with {{card}}?'],
  payNow: ['납부', 'Pay'],
  paid: ['납부했어요', 'Paid'],
  deducted: ['미납 금액 {{amount}} 차감', '{{amount}} owed was taken off'],
  failedHint: [
    '정산 계좌를 확인해 주세요. 계좌가 다시 인증되면 한 번 더 보내 드려요.',
    'Check your payout account. We send it again once the account is verified anew.',
  ],
  noPayouts: ['정산 내역이 없어요', 'No payouts yet'],
  noPayoutsHint: ['판매한 상품이 검수에 합격하면 정산돼요.', 'A sale is paid out once it passes inspection.'],
  noDebts: ['미납 내역이 없어요', 'Nothing was ever owed'],
  noDebtsHint: [
    '반송비처럼 따로 내야 할 금액이 생기면 여기에 보여요.',
    'Costs such as return shipping would show here.',
  ],
  download: ['판매 내역 내려받기', 'Download sales'],
  salesOf: ['{{year}}년 판매 내역 (CSV)', 'Sales of {{year}} (CSV)'],
});
