import {
  kstDay,
  kstTime,
  nameIn,
  PAYOUT_STATUS_NAMES,
  startOfKstDay,
  TRADE_STATUS_NAMES,
  type Language,
} from '@hanjeong/rules';
import { toCsv } from '../payouts/index.ts';
import type { Context } from '../platform/context.ts';
import type { Download } from '../platform/http/route.ts';

const HEADINGS = {
  ko: [
    '거래번호',
    '거래일시',
    '상품',
    '모델번호',
    '사이즈',
    '상태',
    '판매가',
    '수수료',
    '보관료',
    '미납금 차감',
    '정산금',
    '정산 상태',
    '정산일',
  ],
  en: [
    'Number',
    'Sold at',
    'Product',
    'Model',
    'Size',
    'Status',
    'Price',
    'Fee',
    'Storage fee',
    'Owed deducted',
    'Payout',
    'Payout status',
    'Paid on',
  ],
};

export async function exportSales(
  ctx: Context,
  sellerId: string,
  language: Language,
  chosenYear?: number,
): Promise<Download> {
  const year = chosenYear ?? Number(kstDay(ctx.clock.now()).slice(0, 4));
  const sales = await ctx.db
    .selectFrom('trades')
    .innerJoin('products', 'products.id', 'trades.productId')
    .leftJoin('payouts', (join) =>
      join.onRef('payouts.tradeId', '=', 'trades.id').on('payouts.sellerId', '=', sellerId),
    )
    .select(['number', 'trades.createdAt', 'size', 'trades.status', 'price', 'sellerFee', 'storageFee'])
    .select([
      'nameKo',
      'nameEn',
      'modelNumbers',
      'amount',
      'owedDeducted',
      'payouts.status as payoutStatus',
      'paidAt',
    ])
    .where('trades.sellerId', '=', sellerId)
    .where('trades.createdAt', '>=', startOfKstDay(`${year}-01-01`))
    .where('trades.createdAt', '<', startOfKstDay(`${year + 1}-01-01`))
    .orderBy('trades.createdAt')
    .orderBy('trades.id')
    .execute();
  const rows = sales.map((sale) => {
    // Fees are charged with the payout, so a sale without one shows none.
    const earned = sale.payoutStatus !== null && sale.payoutStatus !== 'reversed';
    return [
      sale.number,
      `${kstDay(sale.createdAt)} ${kstTime(sale.createdAt)}`,
      nameIn(language, sale),
      sale.modelNumbers[0] ?? null,
      sale.size,
      TRADE_STATUS_NAMES[sale.status][language],
      sale.price,
      ...[sale.sellerFee, sale.storageFee, sale.owedDeducted, sale.amount].map((amount) =>
        earned ? amount : null,
      ),
      sale.payoutStatus && PAYOUT_STATUS_NAMES[sale.payoutStatus][language],
      sale.paidAt && kstDay(sale.paidAt),
    ];
  });
  return { bytes: toCsv(HEADINGS[language], rows), fileName: `hanjeong-sales-${year}.csv` };
}
