import { texts } from './texts';

export const usePhotoText = texts('photos', {
  photoOf: ['사진 {{number}}/{{total}}', 'Photo {{number}} of {{total}}'],
  previous: ['이전 사진', 'Previous photo'],
  next: ['다음 사진', 'Next photo'],
  zoomIn: ['확대', 'Zoom in'],
  zoomOut: ['축소', 'Zoom out'],
});
