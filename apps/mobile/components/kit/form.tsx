import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useCommonText } from '../../locales/common';
import { followsSave, useAppNavigation } from '../../services/navigation';
import { confirm } from './dialog';
import { Field, type FieldProps } from './field';

interface FormFieldProps<Values extends FieldValues> extends FieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** A check from `@hanjeong/rules`, and what to say when it fails. */
  rule?: [isValid: (typed: string) => boolean, message: string];
}

/** A Field bound to a react-hook-form form. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  rule,
  ...rest
}: FormFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({
    control,
    name,
    rules: { validate: (typed: string | undefined) => !rule || rule[0](typed ?? '') || rule[1] },
  });
  return (
    <Field
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      {...rest}
      error={fieldState.error?.message ?? rest.error}
    />
  );
}

/**
 * Asks before leaving a screen with unsaved input, or with `stepBack` goes to its earlier step.
 * After saving, `leave` goes back without asking, and `leaveBy` goes another way.
 */
export function useDiscardGuard(isDirty: boolean, stepBack?: () => void) {
  const t = useCommonText();
  const navigation = useAppNavigation();
  const saved = useRef(false);
  usePreventRemove(isDirty, ({ data }) => {
    const isSaved = saved.current || followsSave(data.action);
    if (stepBack && !isSaved && data.action.type === 'GO_BACK') return stepBack();
    const asked = isSaved
      ? Promise.resolve(true)
      : confirm({
          title: t('discardTitle'),
          confirmLabel: t('discard'),
          cancelLabel: t('keepEditing'),
          tone: 'danger',
        });
    void asked.then((leave) => leave && navigation.dispatch(data.action));
  });
  const leaveBy = (navigate: () => void) => {
    saved.current = true;
    navigate();
  };
  return { leave: () => leaveBy(() => navigation.goBack()), leaveBy };
}
