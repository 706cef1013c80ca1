import { useTranslation } from 'react-i18next';
import { ProfileForm } from '../../components/parent/ProfileForm';
import { RestoreControl } from '../../components/parent/RestoreControl';
import { useSession } from '../../hooks/useSession';

export function CreateProfileScreen() {
  const { t } = useTranslation();
  const { openProfile } = useSession();
  return (
    <ProfileForm heading={t('profile.createTitle')} onSaved={(profile) => openProfile(profile.id)}>
      <RestoreControl label={t('profile.restoreInstead')} look="plain" />
    </ProfileForm>
  );
}
