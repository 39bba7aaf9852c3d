export const FONT_FILES = {
  'Pretendard-Regular': require('../assets/fonts/Pretendard-Regular.subset.woff2') as number,
  'Pretendard-SemiBold': require('../assets/fonts/Pretendard-SemiBold.subset.woff2') as number,
  'Pretendard-Bold': require('../assets/fonts/Pretendard-Bold.subset.woff2') as number,
};
