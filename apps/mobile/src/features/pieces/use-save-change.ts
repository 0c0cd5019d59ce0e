import { useShowToast, type ToastContent } from '../../sync';

const SAVE_FAILED_MESSAGE =
  "That couldn't be saved on this phone. Free some storage and try again.";

type SaveChange = (write: Promise<unknown>, successToast?: ToastContent) => Promise<boolean>;

/** Awaits an outbox write, shows its outcome, and resolves with whether it was stored. */
export function useSaveChange(): SaveChange {
  const showToast = useShowToast();
  return async (write, successToast) => {
    try {
      await write;
    } catch {
      showToast({ message: SAVE_FAILED_MESSAGE, tone: 'error' });
      return false;
    }
    if (successToast) showToast({ tone: 'success', ...successToast });
    return true;
  };
}
