import { useTranslation } from 'react-i18next';
import { useDeleteProfile } from '../../hooks/useProfiles';
import { Dialog } from '../Dialog';
import { FailureNotice } from '../Notice';

export function DeleteProfileDialog({ profile, onDeleted, onCancel }) {
  const { t } = useTranslation();
  const deleting = useDeleteProfile(onDeleted);
  return (
    <Dialog
      title={t('profile.deleteTitle', { name: profile.name })}
      body={t('profile.deleteBody')}
      confirmLabel={t('profile.deleteConfirm')}
      busy={deleting.busy}
      onConfirm={() => deleting.run(profile.id)}
      onCancel={onCancel}
    >
      <FailureNotice error={deleting.error} retry={deleting.retry} />
    </Dialog>
  );
}
