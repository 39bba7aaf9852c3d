export const CHART_PERIODS = ['1M', '3M', '6M', '1Y', 'all'] as const;
export type ChartPeriod = (typeof CHART_PERIODS)[number];

/** How many KST days a period covers, today included. */
export const CHART_DAYS: Record<ChartPeriod, number | null> = {
  '1M': 30,
  '3M': 91,
  '6M': 182,
  '1Y': 365,
  all: null,
};

export const MAX_CHART_POINTS = 365;
