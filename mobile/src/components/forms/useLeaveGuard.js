import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useFormState } from 'react-hook-form';
import { isBrowserBack } from '../../platform/isBrowserBack';
import { confirmDiscard } from '../overlays/confirm';
import { hasOpenSheet } from '../overlays/Overlays';

/** Asks before the screen is left with unsaved text. Leaving from inside a submit never asks. */
export function useLeaveGuard(form) {
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const isGuarded = isDirty && !isSubmitting;
  // Lifting the guard draws the navigator again, which must not hold up the submit's call.
  const wasGuarded = useDeferredValue(isGuarded);
  usePreventRemove(isGuarded || wasGuarded, async ({ data }) => {
    // That only closes the sheet.
    if (isGuarded && isBrowserBack() && hasOpenSheet()) return;
    if (!isGuarded || (await confirmDiscard())) navigation.dispatch(data.action);
  });
}
