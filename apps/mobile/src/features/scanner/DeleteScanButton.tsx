import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, navigateBack } from '@/components';
import { useCommand } from '@/providers/useCommand';
import { showToast } from '@/store/toastStore';
import { deleteScan, restoreScan } from './commands';

/** Leaves the screen and deletes its scan or photo, with an undo. */
export function DeleteScanButton({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('scanner');
  const remove = useCommand(deleteScan);
  const restore = useCommand(restoreScan);

  function deleteWithUndo(): void {
    navigateBack();
    remove.run(id, (deleted) => showToast({ message: t('result.deleted'), onUndo: () => restore.run(deleted) }));
  }

  return <IconButton icon="trash-outline" label={t('result.delete')} onPress={deleteWithUndo} />;
}
