import { refusalKind } from './kind.ts';

export const mediaRefusals = {
  photo_too_large: refusalKind(413, '사진은 2MB까지 올릴 수 있어요.', 'A photo can be at most 2 MB.'),
  photo_too_many_pixels: refusalKind<{ megapixels: number }>(
    422,
    ({ megapixels }) => `사진은 ${megapixels}메가픽셀까지 올릴 수 있어요.`,
    ({ megapixels }) => `A photo can have at most ${megapixels} megapixels.`,
  ),
  photo_format: refusalKind<{ format: string | null }>(
    415,
    ({ format }) =>
      `${format ? `${format} 형식은 올릴 수 없어요.` : '사진 파일이 아니에요.'} JPEG, PNG, WebP만 가능해요.`,
    ({ format }) =>
      `${format ? `${format} is not accepted.` : 'This file is not a photo.'} Use JPEG, PNG or WebP.`,
  ),
  photo_damaged: refusalKind(
    422,
    '사진 파일이 잘렸거나 손상되었어요.',
    'The photo file is cut off or damaged.',
  ),
  photo_unavailable: refusalKind<{ urls: string[] }>(
    422,
    '사용할 수 없는 사진이 있어요. 다시 올려 주세요.',
    'A photo is not one of your unused uploads. Upload it again.',
  ),
};
