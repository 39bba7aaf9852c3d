import type { RequestOf } from '@hanjeong/contract';
import { create } from 'zustand';
import { createDeviceStore } from '../../../stores/device-store';
import type { EditedTag } from './tags';

export interface DraftPhoto {
  /** Of the file kept on the device. */
  name: string;
  width: number;
  height: number;
  /** Set once it is uploaded. */
  url?: string;
}

export interface Draft {
  photos: DraftPhoto[];
  caption: string;
  tags: EditedTag[];
  termsAccepted: boolean;
  /** Posting began and did not finish. */
  interrupted: boolean;
  /** A request that may have reached the server. It is resent as it is until it gets a final answer. */
  unanswered: RequestOf<'POST /posts'> | null;
}

export const EMPTY_DRAFT: Draft = {
  photos: [],
  caption: '',
  tags: [],
  termsAccepted: false,
  interrupted: false,
  unanswered: null,
};

export const useDraft = createDeviceStore<Draft>({
  name: 'style-draft',
  belongsTo: 'account',
  initial: EMPTY_DRAFT,
});

export const hasContent = ({ photos, caption }: Draft): boolean => photos.length > 0 || caption.trim() !== '';

/** Outside any screen, so that posting goes on when the user leaves Compose. */
export const usePublishing = create(() => ({
  busy: false,
  uploading: null as { name: string; fraction: number } | null,
  failure: null as string | null,
  postsMade: 0,
}));
