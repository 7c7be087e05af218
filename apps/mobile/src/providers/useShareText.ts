import { useServices } from '@/services/services';
import { showToast } from '@/store/toastStore';

/** Returns a function that opens the share sheet for a text, and shows `errorMessage` if that fails. */
export function useShareText(errorMessage: string): (text: string) => void {
  const { textSharing } = useServices();
  return (text) => {
    textSharing.shareText(text).catch(() => showToast({ message: errorMessage, isError: true }));
  };
}
