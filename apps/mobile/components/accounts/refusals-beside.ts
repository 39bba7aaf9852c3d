import { ApiError } from '@hanjeong/client';
import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';
import { FORMATS } from '../../locales/format';
import { showFailure } from '../../services/api';
import { haptics } from '../../services/haptics';
import { currentLanguage } from '../../stores/settings';

/** Makes an `onError` that puts each listed refusal beside its field, and shows any other failure as a toast. */
export function refusalsBeside<Values extends FieldValues>(
  setError: UseFormSetError<Values>,
  fields: Partial<Record<ApiError['code'], FieldPath<Values>>>,
) {
  return (error: Error): void => {
    const field = error instanceof ApiError ? fields[error.code] : undefined;
    if (!field) return showFailure(error);
    haptics.error();
    setError(field, { message: FORMATS[currentLanguage()].error(error) }, { shouldFocus: true });
  };
}
