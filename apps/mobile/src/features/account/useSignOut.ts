import { useTranslation } from 'react-i18next';
import { useApi } from '@/providers/useApi';
import { useServices } from '@/services/services';
import { showToast } from '@/store/toastStore';
import { signOut } from './accountActions';

export function useSignOut(): () => void {
  const { t } = useTranslation('account');
  const api = useApi();
  const { tokenStorage } = useServices();
  return () => void signOut(api, tokenStorage).catch(() => showToast({ message: t('signOut.error'), isError: true }));
}
