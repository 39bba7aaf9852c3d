export const FONT_FILES = {
  'Pretendard-Regular': require('../assets/fonts/Pretendard-Regular.otf') as number,
  'Pretendard-SemiBold': require('../assets/fonts/Pretendard-SemiBold.otf') as number,
  'Pretendard-Bold': require('../assets/fonts/Pretendard-Bold.otf') as number,
};
