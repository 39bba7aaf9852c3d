import type { ProductBrief } from '@hanjeong/contract';
import { kstDay, kstTime, monthDayIn, nameIn, type KstDay, type Language } from '@hanjeong/rules';
import { notificationKind } from '../notifications/index.ts';
import type { NoticeKind } from './tables.ts';

type Kind = ReturnType<typeof notificationKind<About>>;

interface Named {
  nameKo: string | null;
  nameEn: string | null;
}

/** What a notification keeps of its release. */
interface About {
  product: Named;
  brand: Named;
  retailerName: string;
  day: KstDay;
  startsAt: string | null;
  closesAt: string | null;
  resultsAt: string | null;
}

export function about(release: Omit<About, 'product' | 'brand'> & { product: ProductBrief }): About {
  const { product, retailerName, day, startsAt, closesAt, resultsAt } = release;
  const names = ({ nameKo, nameEn }: Named) => ({ nameKo, nameEn });
  return {
    product: names(product),
    brand: names(product.brand),
    retailerName,
    day,
    startsAt,
    closesAt,
    resultsAt,
  };
}

const clock = (moment: string | null) => (moment ? kstTime(new Date(moment)) : '');
const subject = (language: Language, { product, retailerName }: About) =>
  `${nameIn(language, product)} · ${retailerName}`;

function schedule(language: Language, { day, startsAt, closesAt, resultsAt }: About): string {
  const isKorean = language === 'ko';
  if (!startsAt) return `${monthDayIn(language, day)}, ${isKorean ? '시간 미정' : 'time to be announced'}`;
  const step = (moment: string | null, ko: string, en: string) => {
    if (!moment) return [];
    const when = `${monthDayIn(language, kstDay(new Date(moment)))} ${clock(moment)}`;
    return [isKorean ? `${when} ${ko}` : `${en} ${when}`];
  };
  const steps = [
    ...step(startsAt, '시작', 'Starts'),
    ...step(closesAt, '마감', 'closes'),
    ...step(resultsAt, '발표', 'results'),
  ];
  return `${steps.join(', ')} KST`;
}

const declare = (kind: NoticeKind, rest: Pick<Kind, 'word' | 'urgent'>) =>
  notificationKind<About>({
    kind: `release_${kind}`,
    type: 'release',
    link: (id) => `/releases/${id}`,
    ...rest,
  });

// A reminder names the time, never "in 30 minutes": Android may deliver it late.
export const NOTIFICATION_KINDS: Record<NoticeKind, Kind> = {
  starting: declare('starting', {
    word: {
      ko: (data) => [`${clock(data.startsAt)} 발매가 곧 시작돼요`, subject('ko', data)],
      en: (data) => [`Release starts at ${clock(data.startsAt)} KST`, subject('en', data)],
    },
  }),
  closing: declare('closing', {
    word: {
      ko: (data) => [`응모가 ${clock(data.closesAt)}에 마감돼요`, subject('ko', data)],
      en: (data) => [`Raffle closes at ${clock(data.closesAt)} KST`, subject('en', data)],
    },
  }),
  results: declare('results', {
    word: {
      ko: (data) => ['당첨 결과를 확인해 보세요', subject('ko', data)],
      en: (data) => ['Raffle results are due', subject('en', data)],
    },
  }),
  moved: declare('moved', {
    urgent: true,
    word: {
      ko: (data) => ['발매 일정이 바뀌었어요', `${subject('ko', data)}\n${schedule('ko', data)}`],
      en: (data) => ['Release time changed', `${subject('en', data)}\n${schedule('en', data)}`],
    },
  }),
  cancelled: declare('cancelled', {
    urgent: true,
    word: {
      ko: (data) => ['발매가 취소됐어요', subject('ko', data)],
      en: (data) => ['Release cancelled', subject('en', data)],
    },
  }),
  published: declare('published', {
    word: {
      ko: (data, count) => [
        `${nameIn('ko', data.brand)} 새 발매${count > 1 ? ` ${count}건` : ''}`,
        count > 1
          ? `${nameIn('ko', data.product)} 외 ${count - 1}건`
          : `${subject('ko', data)}\n${schedule('ko', data)}`,
      ],
      en: (data, count) => [
        `${count > 1 ? `${count} new releases` : 'New release'} from ${nameIn('en', data.brand)}`,
        count > 1
          ? `${nameIn('en', data.product)} and ${count - 1} more`
          : `${subject('en', data)}\n${schedule('en', data)}`,
      ],
    },
  }),
};
