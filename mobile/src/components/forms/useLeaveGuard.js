import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { isBrowserBack } from '../../platform/isBrowserBack';
import { confirmDiscard } from '../overlays/confirm';
import { hasOpenSheet } from '../overlays/Overlays';

/** Asks before the screen is left with unsaved text. Leaving from inside a submit never asks. */
export function useLeaveGuard(form) {
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  usePreventRemove(isDirty && !isSubmitting, async ({ data }) => {
    // That only closes the sheet.
    if (isBrowserBack() && hasOpenSheet()) return;
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
